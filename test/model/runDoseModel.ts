/** Usage: `npm run test:model -- SEQUENCE_COUNT SEED` runs the dose model for longer than `npm test` does. */
import fc from 'fast-check';

import { doseModelProperty } from './doseModel';

const [numRuns = 10_000, seed = 1] = process.argv.slice(2).map(Number);

void fc.assert(doseModelProperty, { numRuns, seed }).then(() => console.log(`${numRuns} passed, 0 failed`));
