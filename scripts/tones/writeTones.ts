import { writeFileSync } from 'node:fs';

import { SCORES } from './scores';
import { synthesizeTone } from './synthesizeTone';

for (const [fileName, score] of Object.entries(SCORES)) {
  writeFileSync(`assets/tones/${fileName}.wav`, synthesizeTone(score));
}
