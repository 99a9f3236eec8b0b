import { configureGlobal } from 'fast-check';

import { runCleanupTasks } from './cleanup';

configureGlobal({ seed: 20260610 });
afterEach(runCleanupTasks);
