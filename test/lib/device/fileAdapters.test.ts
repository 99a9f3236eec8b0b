import { createDeviceFileSharing } from '@/lib/device/fileSharing';
import { createDeviceFileStore } from '@/lib/device/fileStore';
import { createDevicePhotoPicker } from '@/lib/device/photoPicker';
import { createFakeExpoFileSystem } from '@/test/fakes/expoFileSystem';
import { readStoredFiles } from '@/test/support/backup';
import { createTemporaryDirectory } from '@/test/support/cleanup';

const BYTES = Uint8Array.of(65, 66, 67);
let fileSystem;

beforeEach(() => {
  fileSystem = createFakeExpoFileSystem(createTemporaryDirectory());
});
afterEach(() => jest.useRealTimers());

const readCache = () => readStoredFiles(fileSystem.Paths.cache.uri);

function writeCachedFile(directoryName: string) {
  const directory = new fileSystem.Directory(fileSystem.Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new fileSystem.File(directory, 'file');
  file.write(BYTES);
  return { uri: file.uri };
}

test('the file store writes, lists, reads and deletes', async () => {
  const fileStore = createDeviceFileStore(fileSystem);
  expect(await fileStore.listFileNames()).toEqual([]);
  await fileStore.writeFile('first', BYTES);
  await fileStore.writeFile('second', BYTES);
  await fileStore.deleteFile('first');
  await fileStore.deleteFile('first');

  expect(await fileStore.listFileNames()).toEqual(['second']);
  expect([await fileStore.readFile('first'), await fileStore.readFile('second')]).toEqual([null, BYTES]);
});

test('clearCache deletes the plaintext directories and nothing else', async () => {
  ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print', 'OutgoingFiles', 'Fonts'].forEach(
    writeCachedFile,
  );
  await createDeviceFileStore(fileSystem).clearCache();
  expect(readCache()).toEqual({ 'Fonts/file': 'ABC' });
});

test.each([
  ['ios', 0],
  ['android', 1],
])(
  'on %s, shareFile leaves %i cached copies when the sheet closes and none after ten minutes',
  async (OS, copyCount) => {
    jest.useFakeTimers();
    const shareAsync = jest.fn(async () => expect(Object.values(readCache())).toEqual(['ABC']));
    const { shareFile } = createDeviceFileSharing({ fileSystem, platform: { OS }, sharing: { shareAsync } });

    await shareFile({ fileName: 'doses.csv', mimeType: 'text/csv', bytes: BYTES });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/doses\.csv$/), { mimeType: 'text/csv' });
    expect(Object.keys(readCache())).toHaveLength(copyCount);
    jest.advanceTimersByTime(600_000);
    expect(readCache()).toEqual({});
  },
);

test('on Android, a failed shareFile deletes its partial file at once', async () => {
  const { shareFile } = createDeviceFileSharing({ fileSystem, platform: { OS: 'android' } });
  const { write } = fileSystem.File.prototype;
  fileSystem.File.prototype.write = function writePartially(bytes) {
    write.call(this, bytes.subarray(0, 1));
    throw new Error('ENOSPC');
  };

  await expect(shareFile({ fileName: 'doses.csv', mimeType: 'text/csv', bytes: BYTES })).rejects.toThrow(
    'ENOSPC',
  );
  expect(readCache()).toEqual({});
});

test('pickFile checks the size before reading, and deletes the cached copy', async () => {
  const getDocumentAsync = jest.fn(async () => ({ assets: [writeCachedFile('DocumentPicker')] }));
  const { pickFile } = createDeviceFileSharing({ fileSystem, documentPicker: { getDocumentAsync } });
  const readBytes = jest.spyOn(fileSystem.File.prototype, 'bytes');

  expect(await pickFile(2)).toEqual({ status: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
  expect(await pickFile(3)).toEqual({ status: 'picked', bytes: BYTES });
  expect(readCache()).toEqual({});
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(3)).toEqual({ status: 'cancelled' });
});

function createPhotoPicker(imageSize, saveAsync = async () => writeCachedFile('ImageManipulator')) {
  const resize = jest.fn();
  const context = {
    resize,
    release() {},
    renderAsync: async () => ({ ...imageSize, saveAsync, release() {} }),
  };
  const { pickPhoto } = createDevicePhotoPicker({
    fileSystem,
    imageManipulator: { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } },
    imagePicker: {
      requestCameraPermissionsAsync: async () => ({ granted: false }),
      launchImageLibraryAsync: async () => ({
        assets: [{ ...writeCachedFile('ImagePicker'), width: 0, height: 0 }],
      }),
    },
  });
  return { pickPhoto, resize };
}

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1024 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1024 }]]],
  [{ width: 640, height: 480 }, []],
])(
  'the photo picker encodes a photo of %j again and leaves no copy',
  async (imageSize, expectedResizeCalls) => {
    const saveAsync = jest.fn(async () => writeCachedFile('ImageManipulator'));
    const { pickPhoto, resize } = createPhotoPicker(imageSize, saveAsync);

    expect(await pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
    expect(await pickPhoto('library')).toEqual({ status: 'picked', jpegBytes: BYTES });
    expect(resize.mock.calls).toEqual(expectedResizeCalls);
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(readCache()).toEqual({});
  },
);

test('the photo picker deletes the original when encoding fails', async () => {
  const { pickPhoto } = createPhotoPicker({ width: 1, height: 1 }, () => Promise.reject(new Error('ENOSPC')));
  await expect(pickPhoto('library')).rejects.toThrow('ENOSPC');
  expect(readCache()).toEqual({});
});
