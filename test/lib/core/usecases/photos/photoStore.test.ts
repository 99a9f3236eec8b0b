import { loadPhotoUri } from '@/lib/core/usecases/photos/loadPhotoUri';
import { createPhotoStore, openPhotoStore } from '@/lib/core/usecases/photos/photoStore';
import { SAMPLE_JPEG_BYTES } from '@/test/fakes/photoPicker';
import { createTestApp } from '@/test/support/testApp';

test('loadPhotoUri returns the stored photo as a data URI', async () => {
  const { context, services } = await createTestApp();
  const jpegBytes = Uint8Array.from({ length: 200_001 }, (_, index) => index * 7);
  const fileName = await (await openPhotoStore(services)).writePhoto(jpegBytes);
  expect(await loadPhotoUri(context, fileName)).toBe(
    `data:image/jpeg;base64,${Buffer.from(jpegBytes).toString('base64')}`,
  );
});

test('a photo that is missing, renamed, modified or under another key reads as null', async () => {
  const { services } = await createTestApp();
  const { readPhoto, writePhoto } = await openPhotoStore(services);
  const fileName = await writePhoto(SAMPLE_JPEG_BYTES);
  const fileBytes = await services.fileStore.readFile(fileName);

  expect(await readPhoto('missing')).toBeNull();
  expect(await (await createPhotoStore(services, '00'.repeat(32))).readPhoto(fileName)).toBeNull();
  await services.fileStore.writeFile('renamed', fileBytes);
  expect(await readPhoto('renamed')).toBeNull();
  fileBytes[20] ^= 1;
  await services.fileStore.writeFile(fileName, fileBytes);
  expect(await readPhoto(fileName)).toBeNull();
});
