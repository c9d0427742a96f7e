import { openCropper } from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from '../../src/adapters/photoPicker/nativePhotoPicker';
import { createContainerFile, fs, removeContainer } from '../support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('../support/fakeBlobUtil'));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const LABELS = { title: 'Fotoğrafı kırp', confirm: 'Kullan', cancel: 'Vazgeç' };

beforeEach(() => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///source.jpg' }] });
  openCropper.mockResolvedValue({ data: '/9j/' });
});

afterEach(() => {
  jest.restoreAllMocks();
  removeContainer();
});

it('resolves to the bytes of the crop', async () => {
  expect(await nativePhotoPicker.pickPhoto(LABELS)).toEqual({
    status: 'picked',
    jpegBytes: Uint8Array.of(0xff, 0xd8, 0xff),
  });
});

it('crops the picked photo to 600×600 under a circle', async () => {
  await nativePhotoPicker.pickPhoto(LABELS);

  expect(openCropper.mock.lastCall[0]).toMatchObject({
    path: 'file:///source.jpg',
    width: 600,
    height: 600,
    cropperCircleOverlay: true,
  });
});

it('labels the cropper in the interface language', async () => {
  await nativePhotoPicker.pickPhoto(LABELS);

  expect(openCropper.mock.lastCall[0]).toMatchObject({
    cropperToolbarTitle: 'Fotoğrafı kırp',
    cropperChooseText: 'Kullan',
    cropperCancelText: 'Vazgeç',
  });
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
])('maps the picker result %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhoto(LABELS)).toEqual({ status });
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('maps the cropper error %s to %s', async (code, status) => {
  openCropper.mockRejectedValue({ code });

  expect(await nativePhotoPicker.pickPhoto(LABELS)).toEqual({ status });
});

it('rejects when the picker fails', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file' });

  await expect(nativePhotoPicker.pickPhoto(LABELS)).rejects.toThrow('Unsupported file');
});

it('rejects when the cropper cannot decode the photo', async () => {
  openCropper.mockRejectedValue({ code: 'E_NO_IMAGE_DATA_FOUND' });

  await expect(nativePhotoPicker.pickPhoto(LABELS)).rejects.toEqual({
    code: 'E_NO_IMAGE_DATA_FOUND',
  });
});

it("removes the picker's copy of the photo when the crop is cancelled", async () => {
  const copyPath = await createContainerFile('tmp/source.jpg');
  openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  await nativePhotoPicker.pickPhoto(LABELS);

  expect(await fs.exists(copyPath)).toBe(false);
});

it('keeps the crop when a temporary file cannot be removed', async () => {
  await createContainerFile('tmp/source.jpg');
  jest.spyOn(fs, 'unlink').mockRejectedValue(new Error('Failed to delete'));

  expect(await nativePhotoPicker.pickPhoto(LABELS)).toMatchObject({ status: 'picked' });
});
