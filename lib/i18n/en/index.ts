export { common } from './common';
export { navigation } from './navigation';
export { settings } from './settings';
