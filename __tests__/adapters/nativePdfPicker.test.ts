import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { nativePdfPicker } from '../../src/adapters/pdfPicker/nativePdfPicker';
import { createContainerFile, fs, removeContainer } from '../support/fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('../support/fakeBlobUtil'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'application/pdf' },
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  removeContainer();
});

it('reports the name and size of the picked file', async () => {
  pick.mockResolvedValue([{ uri: 'file:///a.pdf', name: 'Özgeçmiş.pdf', size: 1200 }]);

  expect(await nativePdfPicker.pickPdf()).toMatchObject({
    fileName: 'Özgeçmiş.pdf',
    byteCount: 1200,
  });
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativePdfPicker.pickPdf()).toBeNull();
});

it('rejects when no app can pick a PDF', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(nativePdfPicker.pickPdf()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});

it('removes the copy that iOS made, even when nothing was uploaded', async () => {
  const copyPath = await createContainerFile('tmp/Inbox/My CV.pdf');
  pick.mockResolvedValue([{ uri: encodeURI(`file://${copyPath}`), name: 'My CV.pdf', size: 7 }]);
  const pdf = await nativePdfPicker.pickPdf();

  await pdf.release();

  expect(await fs.exists(copyPath)).toBe(false);
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pick.mockResolvedValue([{ uri: 'content://drive/1', name: null, size: null }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1/cv.pdf' }]);
  });

  it('uploads a local copy instead of the content URI', async () => {
    const form = { append: jest.fn() };
    const pdf = await nativePdfPicker.pickPdf();

    await pdf.appendToForm(form, 'file');

    expect(form.append).toHaveBeenCalledWith('file', {
      uri: 'file:///cache/1/cv.pdf',
      name: 'cv.pdf',
      type: 'application/pdf',
    });
  });

  it('copies once when an upload is retried', async () => {
    const pdf = await nativePdfPicker.pickPdf();

    await pdf.appendToForm({ append() {} }, 'file');
    await pdf.appendToForm({ append() {} }, 'file');

    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  });

  it('rejects when the library reports a failed copy as a value', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Download failed' }]);
    const pdf = await nativePdfPicker.pickPdf();

    await expect(pdf.appendToForm({ append() {} }, 'file')).rejects.toThrow('Download failed');
  });

  it("never deletes the user's original document", async () => {
    const unlink = jest.spyOn(fs, 'unlink');
    jest.spyOn(fs, 'exists').mockResolvedValue(true);
    const pdf = await nativePdfPicker.pickPdf();

    await pdf.release();

    expect(unlink).not.toHaveBeenCalled();
  });
});
