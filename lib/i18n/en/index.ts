export { common } from './common';
export { lock } from './lock';
export { navigation } from './navigation';
export { photos } from './photos';
export { reminders } from './reminders';
export { settings } from './settings';
export { storage } from './storage';
export { vitals } from './vitals';
