import { useEffect, useState } from 'react';

import { loadPhotoUri } from '@/lib/core/usecases/photos/loadPhotoUri';
import type { Runtime } from '@/lib/runtime/startRuntime';

import { useRuntime } from './useAppContext';

const MAX_CACHED_PHOTO_COUNT = 40;

interface CachedPhoto {
  uri: string | null;
  loading: Promise<void>;
}

const photoCacheByRuntime = new WeakMap<Runtime, Map<string, CachedPhoto>>();

/** Decrypts each photo once, however many rows show it. An unreadable photo is tried again on its next use. */
function loadCachedPhoto(runtime: Runtime, photoFileName: string): CachedPhoto {
  const cache = photoCacheByRuntime.get(runtime) ?? new Map<string, CachedPhoto>();
  photoCacheByRuntime.set(runtime, cache);

  const photo: CachedPhoto = cache.get(photoFileName) ?? {
    uri: null,
    loading: loadPhotoUri(runtime.context, photoFileName)
      .catch(() => null)
      .then((uri) => {
        photo.uri = uri;
        if (uri === null) cache.delete(photoFileName);
      }),
  };
  cache.set(photoFileName, photo);
  for (const evictedFileName of [...cache.keys()].slice(0, -MAX_CACHED_PHOTO_COUNT))
    cache.delete(evictedFileName);
  return photo;
}

/** Returns null while the photo loads, when it is unreadable and when `photoFileName` is null. */
export function usePhotoUri(photoFileName: string | null): string | null {
  const runtime = useRuntime();
  const [loadedPhoto, setLoadedPhoto] = useState<{ photoFileName: string; uri: string | null }>();

  useEffect(() => {
    if (photoFileName === null) return;
    let isCurrent = true;
    const photo = loadCachedPhoto(runtime, photoFileName);
    void photo.loading.then(() => isCurrent && setLoadedPhoto({ photoFileName, uri: photo.uri }));
    return () => {
      isCurrent = false;
    };
  }, [runtime, photoFileName]);

  if (photoFileName === null) return null;
  if (loadedPhoto?.photoFileName === photoFileName) return loadedPhoto.uri;
  return photoCacheByRuntime.get(runtime)?.get(photoFileName)?.uri ?? null;
}
