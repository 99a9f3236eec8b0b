import { router } from 'expo-router';

const APP_URL_PREFIX = /^dosewren:\/*/;

/**
 * expo-router calls this with each URL that the phone opens, such as a notification's or a widget's. Its own
 * handling of a URL in a running app closes screens without the `beforeRemove` event, on which `useFormExit` asks
 * about unsaved changes. Returning null turns that handling off.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (initial || !APP_URL_PREFIX.test(path)) return path;
  const href = path.replace(APP_URL_PREFIX, '/');
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
  return null;
}
