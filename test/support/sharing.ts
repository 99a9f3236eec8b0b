import { selectShareProfile } from '@/lib/core/db/shareProfiles';
import { createShareProfileSchema, type ShareProfileDraft } from '@/lib/core/domain/sharing/shareProfile';
import { readFollowedPerson, readPackageContent } from '@/lib/core/usecases/sharing/followedPeople';
import { importPackage, openPackage } from '@/lib/core/usecases/sharing/importPackage';
import { createShareProfileEditor } from '@/lib/core/usecases/sharing/readShareProfile';
import { sendUpdate } from '@/lib/core/usecases/sharing/sendUpdate';
import { saveShareProfile } from '@/lib/core/usecases/sharing/shareProfiles';

import type { TestApp } from './testApp';

/** Fills in the share profile form, and returns a driver for the saved profile. */
export function addShareProfile(app: TestApp, fields: Partial<ShareProfileDraft> = {}) {
  const draft = createShareProfileSchema(app.context.translateText).parse({
    ...createShareProfileEditor(app.context).draft,
    followerLabel: 'My daughter',
    patientName: 'Mum',
    ...fields,
  });
  saveShareProfile(app.context, draft);

  const getPasscode = () => selectShareProfile(app.context.database, draft.id).passcode;
  async function sendFile() {
    await sendUpdate(app.context, draft.id);
    return app.services.fileSharing.sharedFiles.at(-1);
  }
  return {
    draft,
    getPasscode,
    sendFile,
    sendAndOpenPackage: async () => openPackage(app.services.crypto, (await sendFile()).bytes, getPasscode()),
  };
}

/** Imports the package, and returns what the followed person's screen shows. */
export function followPackage({ context }: TestApp, sharePackage) {
  importPackage(context, sharePackage);
  return readPackageContent(context, readFollowedPerson(context, sharePackage.profileId).packageJson);
}
