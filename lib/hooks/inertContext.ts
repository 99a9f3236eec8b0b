import { createContext } from 'react';

/** True below the app lock or a dialog, where content must not reach the screen reader. */
export const InertContext = createContext(false);
