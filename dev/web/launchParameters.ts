/**
 * Reads the preview's query parameters and removes them from the address, so that a reload does not apply
 * them again. It must be imported before expo-router, which restores the address that it saw at import.
 */
const url = new URL(location.href);

function consumeQueryParameter(name: string): string | null {
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  return value;
}

export const launchParameters = {
  timeZone: consumeQueryParameter('zone'),
  wallTime: consumeQueryParameter('now'),
  languageTag: consumeQueryParameter('locale'),
  textScale: consumeQueryParameter('textScale'),
  reminderVisibility: consumeQueryParameter('reminders'),
  fixtureName: consumeQueryParameter('fixture'),
  profileName: consumeQueryParameter('profile'),
};
history.replaceState(history.state, '', url);
