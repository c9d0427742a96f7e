import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createFakeFileStore } from '../../dev/fakes/createFakeFileStore';
import { createNativeSharing } from '../../src/adapters/sharing/nativeSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));

const FILE = { location: { root: 'cache', path: 'share/CV.pdf' }, mimeType: 'application/pdf' };

function createSharing(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return createNativeSharing(createFakeFileStore());
}

it('shares one typed file and does not treat a dismissal as a failure', async () => {
  await createSharing('android').shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/CV.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(createSharing('ios').shareFile(FILE)).rejects.toThrow('not_available');
});

it('leaves saving to the share sheet on iOS', () => {
  expect(createSharing('ios').saveFile).toBeNull();
});

it("saves under the file's own name on Android", async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', error: null }]);

  const result = await createSharing('android').saveFile(FILE);

  expect([result, saveDocuments.mock.lastCall[0].fileName]).toEqual(['saved', 'CV.pdf']);
});

it('reports a cancelled save', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createSharing('android').saveFile(FILE)).toBe('cancelled');
});

it('rejects when the library reports a failed write as a value', async () => {
  saveDocuments.mockResolvedValue([{ uri: 'content://downloads/1', error: 'ENOSPC' }]);

  await expect(createSharing('android').saveFile(FILE)).rejects.toThrow('ENOSPC');
});
