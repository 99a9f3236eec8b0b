import { CONTAINER_MIME_TYPE, encryptContainer } from '@/lib/core/crypto/container';
import { selectShareProfile, updateShareProfile } from '@/lib/core/db/shareProfiles';
import { encodeSharePackage } from '@/lib/core/formats/sharePackage';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { createExportFileName } from '@/lib/core/usecases/storage/createExportFileName';

import { buildSharePackage } from './buildSharePackage';

/** Encrypts the profile's package and opens the share sheet. Throws `ContainerError` when it is too large. */
export async function sendUpdate(context: UseCaseContext, profileId: string): Promise<void> {
  const { database, runTransaction, services } = context;
  const profile = selectShareProfile(database, profileId);
  if (!profile) throw new RangeError(`profileId must identify a share profile, received ${profileId}`);

  const lastSentAt = services.clock.getTime();
  const chunk = encodeSharePackage(buildSharePackage(context, profile));
  await services.fileSharing.shareFile({
    fileName: createExportFileName(services.clock, 'update', 'dosewren'),
    mimeType: CONTAINER_MIME_TYPE,
    bytes: await encryptContainer(services.crypto, [chunk], {
      kind: 'sharePackage',
      passcode: profile.passcode,
    }),
  });
  runTransaction(() => updateShareProfile(database, profileId, { lastSentAt }));
}
