import { screen } from '@testing-library/react-native';
import { LIMITS } from '../../../src/generated';
import { createProblem } from '../../support/fakeServer';
import { createJobOperation } from '../../support/importFixtures';
import { flushPendingWork, pressButton, setOnline } from '../../support/renderApp';
import {
  countUploads,
  createImportServer,
  createPickedPdf,
  importPdf,
  openImport,
  RESETS_AT,
} from './importSteps';

const PRO_ENTITLEMENT = { tier: 'pro', period: 'monthly', expiresAt: RESETS_AT };
const ALLOWANCE_PROBLEM = createProblem(429, 'allowance_exhausted', { resetsAt: RESETS_AT });

function createFailingServer(failure) {
  const server = createImportServer([createJobOperation()]);
  server.failNext('POST /import', failure);
  return server;
}

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

describe('cancelling', () => {
  it('the picker returns to the Editor', async () => {
    await importPdf({ pdf: null });

    expect(screen.getByRole('button', { name: 'Preview' })).toBeOnTheScreen();
  });

  it('the upload returns to the Editor and deletes the local copy', async () => {
    const pdf = createPickedPdf();
    await importPdf({ pdf, server: createFailingServer('stall') });

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Preview' })).toBeOnTheScreen();
    expect(pdf.release).toHaveBeenCalledTimes(1);
  });

  it('the second picker keeps the explanation of the first failure', async () => {
    const { services } = await importPdf({
      server: createFailingServer(createProblem(422, 'pdf_corrupt')),
    });
    services.pdfPicker.pickPdf.mockResolvedValue(null);

    await pressButton('Choose another PDF');

    expect(queryHeading("Couldn't read this PDF")).toBeOnTheScreen();
  });
});

describe('an unreadable file', () => {
  it('over 10 MB is refused without an upload', async () => {
    const { server } = await importPdf({
      pdf: createPickedPdf({ byteCount: LIMITS.importByteCount + 1 }),
    });

    expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(countUploads(server)).toBe(0);
  });

  it.each([
    [413, 'pdf_too_large', /larger than 10 MB/],
    [422, 'pdf_too_many_pages', /more than 10 pages/],
    [422, 'pdf_no_text', /scan or a photo/],
    [422, 'pdf_password_protected', /password/],
    [422, 'pdf_corrupt', /damaged/],
    [422, 'not_a_pdf', /isn't a PDF/],
    [422, 'pdf_too_complex', /too complex/],
  ])('answered with %i %s names the cause', async (status, code, expectedCause) => {
    await importPdf({ server: createFailingServer(createProblem(status, code)) });

    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  });

  it('that cannot be copied from its provider says so', async () => {
    const appendToForm = jest.fn().mockRejectedValue(new Error('keepLocalCopy failed'));

    await importPdf({ pdf: createPickedPdf({ appendToForm }) });

    expect(screen.getByText(/couldn't be opened/)).toBeOnTheScreen();
  });
});

describe('the allowance', () => {
  it('is explained before the picker opens when it is known to be spent', async () => {
    const server = createImportServer();
    server.setAccount({ usage: { importUsed: 3 } });

    await openImport({ server });

    expect(queryHeading('No imports left today')).toBeOnTheScreen();
  });

  it('opens the Paywall when the server refuses a free user', async () => {
    const { services } = await importPdf({ server: createFailingServer(ALLOWANCE_PROBLEM) });
    await flushPendingWork();

    expect(services.billing.getPlans).toHaveBeenCalled();
  });

  it('offers a subscriber no upgrade', async () => {
    const server = createFailingServer(ALLOWANCE_PROBLEM);
    server.setAccount({ entitlement: PRO_ENTITLEMENT });

    await importPdf({ server });

    expect(queryHeading('No imports left today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go Pro' })).toBeNull();
  });

  it('is not what a rate limit reports', async () => {
    await importPdf({ server: createFailingServer(createProblem(429, 'rate_limited')) });

    expect(queryHeading('Too many requests')).toBeOnTheScreen();
  });
});

describe('other failures', () => {
  it('says so when the PDF has nothing of a CV', async () => {
    await importPdf({ server: createImportServer([]) });

    expect(queryHeading('Nothing to add')).toBeOnTheScreen();
  });

  it('retries a server error with the same file', async () => {
    const { services } = await importPdf({
      server: createFailingServer(createProblem(502, 'model_failed')),
    });

    await pressButton('Try again');

    expect(queryHeading('Review')).toBeOnTheScreen();
    expect(services.pdfPicker.pickPdf).toHaveBeenCalledTimes(1);
  });

  it('disables the retry while offline', async () => {
    await openImport({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });

  it('continues when the connection is back', async () => {
    const { services } = await openImport({
      isOnline: false,
      server: createImportServer([createJobOperation()]),
    });
    await setOnline(services, true);

    await pressButton('Try again');

    expect(queryHeading('Review')).toBeOnTheScreen();
  });
});
