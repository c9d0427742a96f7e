import { waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../support/fakeServer';
import { flushPendingWork, openCv, pressButton, renderApp } from '../../support/renderApp';

export const RESETS_AT = '2100-01-01T00:00:00.000Z';
const USAGE = {
  assistantUsed: 0,
  assistantLimit: 10,
  importUsed: 1,
  importLimit: 3,
  resetsAt: RESETS_AT,
};

export function createPickedPdf(overrides = {}) {
  return {
    fileName: 'old-cv.pdf',
    byteCount: 1000,
    appendToForm: jest.fn(async () => {}),
    release: jest.fn(async () => {}),
    ...overrides,
  };
}

export function createImportServer(operations = [], droppedValueCount = 0) {
  const server = createFakeServer();
  server.addRoute('POST /import', () => ({
    status: 200,
    body: { operations, droppedValueCount, usage: USAGE },
  }));
  return server;
}

export function countUploads(server) {
  return server.requests.filter(({ path }) => path === '/import').length;
}

/** Opens Fill from PDF from the Editor. The picker will answer with `pdf`. */
export async function openImport({ cv = {}, pdf = createPickedPdf(), ...options } = {}) {
  const app = await renderApp({ cvs: [cv], ...options });
  app.services.pdfPicker.pickPdf.mockResolvedValue(pdf);
  await openCv('Main');
  await pressButton(/^Fill from PDF/);
  return app;
}

export async function importPdf(options) {
  const app = await openImport(options);
  await waitFor(() => expect(app.services.pdfPicker.pickPdf).toHaveBeenCalled(), {
    timeout: 10_000,
  });
  await flushPendingWork();
  return app;
}
