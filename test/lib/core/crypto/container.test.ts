import { decryptContainer, encryptContainer } from '@/lib/core/crypto/container';
import { concatenateBytes, decodeUtf8, encodeUint32, encodeUtf8 } from '@/lib/core/domain/bytes';
import { pickContainerFile } from '@/lib/core/usecases/storage/pickContainerFile';
import { fastCrypto } from '@/test/fakes/fastCrypto';
import { createFakeFileSharing } from '@/test/fakes/fileSharing';

const OPTIONS = { kind: 'sharePackage', passcode: '048213' };
const HEADER_AND_CHECK_BYTE_COUNT = 37 + 4 + 17;
const FRAME_BYTE_COUNT = 4 + 3 + 16;

const createFile = (options = OPTIONS) =>
  encryptContainer(fastCrypto, ['one', 'two', 'six'].map(encodeUtf8), options);

async function createPatchedFile(offset: number, bytes: ArrayLike<number>) {
  const fileBytes = await createFile();
  fileBytes.set(bytes, offset);
  return fileBytes;
}

test('a container opens with its passcode typed with spaces, and with no other passcode', async () => {
  const fileBytes = await createFile();
  const chunks = await decryptContainer(fastCrypto, fileBytes, { ...OPTIONS, passcode: ' 048 213 ' });
  expect(chunks.map(decodeUtf8)).toEqual(['one', 'two', 'six']);
  await expect(
    decryptContainer(fastCrypto, fileBytes, { ...OPTIONS, passcode: '048214' }),
  ).rejects.toMatchObject({ code: 'wrongPasscode' });
});

test('each container has its own salt and nonce prefix', async () => {
  const [first, second] = await Promise.all([createFile(), createFile()]);
  expect(first.slice(14, 30)).not.toEqual(second.slice(14, 30));
  expect(first.slice(30, 37)).not.toEqual(second.slice(30, 37));
});

test.each([[[]], [[0, 1]], [[0, 2]], [[1, 0, 2]], [[0, 1, 2, 2]]])(
  'a container with the frames %j is damaged',
  async (frameIndexes) => {
    const fileBytes = await createFile();
    const getFrame = (frameIndex: number) =>
      fileBytes
        .subarray(HEADER_AND_CHECK_BYTE_COUNT + frameIndex * FRAME_BYTE_COUNT)
        .subarray(0, FRAME_BYTE_COUNT);
    const rearrangedBytes = concatenateBytes([
      fileBytes.subarray(0, HEADER_AND_CHECK_BYTE_COUNT),
      ...frameIndexes.map(getFrame),
    ]);
    await expect(decryptContainer(fastCrypto, rearrangedBytes, OPTIONS)).rejects.toMatchObject({
      code: 'damaged',
    });
  },
);

test('the kind is authenticated: a package relabelled as a backup does not open', async () => {
  const fileBytes = await createPatchedFile(9, [1]);
  await expect(decryptContainer(fastCrypto, fileBytes, { ...OPTIONS, kind: 'backup' })).rejects.toMatchObject(
    { code: 'wrongPasscode' },
  );
});

test('encryptContainer refuses to write a file that would be too large to open', async () => {
  await expect(encryptContainer(fastCrypto, [new Uint8Array(20_000_000)], OPTIONS)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test.each([
  ['an empty file', 'backup', 'unknownFormat', () => new Uint8Array()],
  ['a PDF', 'backup', 'unknownFormat', () => encodeUtf8('%PDF-1.7'.repeat(20))],
  ['a share package', 'backup', 'wrongKind', () => createFile()],
  ['a file over 200 MB', 'backup', 'tooLarge', () => new Uint8Array(200_000_001)],
  ['a backup', 'sharePackage', 'wrongKind', () => createFile({ ...OPTIONS, kind: 'backup' })],
  ['a file over 20 MB', 'sharePackage', 'tooLarge', () => new Uint8Array(20_000_001)],
  ['version 2', 'sharePackage', 'newerVersion', () => createPatchedFile(8, [2])],
  ['599,999 iterations', 'sharePackage', 'damaged', () => createPatchedFile(10, encodeUint32(599_999))],
  ['5,000,001 iterations', 'sharePackage', 'damaged', () => createPatchedFile(10, encodeUint32(5_000_001))],
])(
  '%s picked as a %s is refused as %s before a passcode is requested',
  async (_, kind, code, createBytes) => {
    const fileSharing = createFakeFileSharing();
    fileSharing.setFileToPick(await createBytes());
    await expect(pickContainerFile({ fileSharing }, kind)).rejects.toMatchObject({ code });
  },
);
