import fc from 'fast-check';

import { doseModelProperty } from './doseModel';

test('random edits, actions, pauses, trips and clock changes keep every dose invariant', async () => {
  await fc.assert(doseModelProperty, { numRuns: 20 });
});
