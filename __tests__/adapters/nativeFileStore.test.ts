import { Platform } from 'react-native';
import { nativeFileStore as files } from '../../src/adapters/files/nativeFileStore';
import { createContainerFile, fs, removeContainer } from '../support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('../support/fakeBlobUtil'));

const PHOTO = { root: 'documents', path: 'user/photos/a.jpg' };
const CACHE_ROOT = { root: 'cache', path: '' };
const ALL_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);

afterEach(() => {
  jest.restoreAllMocks();
  removeContainer();
});

it('reads back every byte value that it wrote', async () => {
  await files.writeFile(PHOTO, ALL_BYTES);

  expect(await files.readFile(PHOTO)).toEqual(ALL_BYTES);
});

it('replaces an existing file', async () => {
  await files.writeFile(PHOTO, ALL_BYTES);

  await files.writeFile(PHOTO, Uint8Array.of(7));

  expect(await files.readFile(PHOTO)).toEqual(Uint8Array.of(7));
});

it('reads a missing file as null', async () => {
  expect(await files.readFile(PHOTO)).toBeNull();
});

it('rejects when a file exists but cannot be read', async () => {
  jest.spyOn(fs, 'readFile').mockRejectedValue({ code: 'EUNSPECIFIED' });

  await expect(files.readFile(PHOTO)).rejects.toEqual({ code: 'EUNSPECIFIED' });
});

it('leaves no truncated file when a write fails', async () => {
  jest.spyOn(fs, 'writeFile').mockImplementationOnce(async path => {
    await fs.writeFile(path, 'truncated', 'utf8');
    throw new Error('No space left on device');
  });

  await expect(files.writeFile(PHOTO, ALL_BYTES)).rejects.toThrow('No space');

  expect(await files.hasFile(PHOTO)).toBe(false);
});

it('lists the direct children of a directory', async () => {
  await files.writeFile(PHOTO, ALL_BYTES);

  expect(await files.listDirectory({ root: 'documents', path: 'user' })).toEqual(['photos']);
});

it('lists a missing directory as empty', async () => {
  expect(await files.listDirectory({ root: 'documents', path: 'user' })).toEqual([]);
});

it('resolves when the path to remove is missing', async () => {
  await expect(files.removePath(PHOTO)).resolves.toBeUndefined();
});

it("empties the documents root without touching AsyncStorage's database beside it", async () => {
  const databasePath = await createContainerFile('Documents/async-storage/sayfa.sqlite');
  await files.writeFile(PHOTO, ALL_BYTES);

  await files.removePath({ root: 'documents', path: '' });

  expect([await files.hasFile(PHOTO), await fs.exists(databasePath)]).toEqual([false, true]);
});

it.each([
  ['ios', 'tmp/1B2C.jpg'],
  ['ios', 'tmp/react-native-image-crop-picker/crop.jpg'],
  ['ios', 'tmp/com.sayfa.cv-Inbox/old.pdf'],
  ['android', 'Caches/rn_image_picker_lib_temp_1.jpg'],
  ['android', 'Caches/react-native-image-crop-picker/crop.jpg'],
  ['android', 'Caches/0b9f6c1e-6f0a-4c57-9d0e-2f4f6f0c9a11/cv.pdf'],
  ['android', 'Pictures/resized.jpg'],
])('on %s, emptying the cache removes the picker file %s', async (os, relativePath) => {
  jest.replaceProperty(Platform, 'OS', os);
  const filePath = await createContainerFile(relativePath);

  await files.removePath(CACHE_ROOT);

  expect(await fs.exists(filePath)).toBe(false);
});

it.each(['ios', 'android'])("on %s, emptying the cache keeps other libraries' caches", async os => {
  jest.replaceProperty(Platform, 'OS', os);
  const filePath = await createContainerFile('Caches/http-cache/journal');

  await files.removePath(CACHE_ROOT);

  expect(await fs.exists(filePath)).toBe(true);
});

it('escapes the path in a URI', () => {
  const uri = files.getUri({ root: 'cache', path: 'share/Gül #1.pdf' });

  expect(uri).toBe(`file://${fs.dirs.CacheDir}/sayfa/share/G%C3%BCl%20%231.pdf`);
});
