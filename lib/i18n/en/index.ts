export { common } from './common';
export { navigation } from './navigation';
export { settings } from './settings';
export { vitals } from './vitals';
