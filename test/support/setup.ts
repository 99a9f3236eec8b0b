import { configureGlobal } from 'fast-check';

import { disposeTestApps } from './testApp';

configureGlobal({ seed: 20260610 });
afterEach(disposeTestApps);
