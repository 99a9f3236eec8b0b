import { clear, createStore } from 'idb-keyval';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { launchParameters } from './launchParameters';

if (launchParameters.profileName) sessionStorage.setItem('profile', launchParameters.profileName);

/** Each profile is a separate simulated phone. A browser tab keeps its profile across reloads. */
export const profileName = sessionStorage.getItem('profile') ?? 'default';

const STORAGE_KEY_PREFIX = `dosewren/${encodeURIComponent(profileName)}/`;

export const profileIndexedDb = createStore(STORAGE_KEY_PREFIX, 'values');

export function toStorageKey(name: string): string {
  return STORAGE_KEY_PREFIX + name;
}

export function listStorageKeys(namePrefix: string): string[] {
  return Object.keys(localStorage).filter((storageKey) => storageKey.startsWith(toStorageKey(namePrefix)));
}

/** Creates state of the simulated phone that survives a reload. It is stored unencrypted. */
export function createProfileStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  return create<State>()(persist(() => initialState, { name: toStorageKey(name) }));
}

export async function eraseProfile(): Promise<void> {
  await clear(profileIndexedDb);
  for (const storageKey of listStorageKeys('')) localStorage.removeItem(storageKey);
}
