import { fireEvent, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { renderPdf } from '../../src/pdf/renderPdf';
import { createBillingServer, createSpiedBilling } from './fakePurchases';
import { createCv, flushPendingWork, openCv, pressButton, renderApp } from './renderApp';

export const NAMED_CV = { fullName: 'Gül Şen', summary: 'Product manager.' };

afterEach(() => jest.restoreAllMocks());

function LoadingPdfView(props) {
  return <View testID="pdf-view" {...props} />;
}

function LoadedPdfView(props) {
  const { onLoad } = props;
  useLayoutEffect(() => onLoad(), [onLoad]);
  return <LoadingPdfView {...props} />;
}

/** Includes a viewer on a screen that another screen covers. */
export function getPdfViews() {
  return screen.queryAllByTestId('pdf-view', { includeHiddenElements: true });
}

/** Starts the app and opens the Editor on a named CV with the given `cv` fields. */
export async function renderEditor({
  cv = {},
  server = createBillingServer(),
  billing = createSpiedBilling(),
  isPdfViewLoading = false,
  canSaveFile = false,
  areThumbnailsDrawn = false,
  ...options
} = {}) {
  if (!areThumbnailsDrawn) {
    // The Template Picker draws one thumbnail per frame, which would outlast the test.
    jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);
  }
  const services = {
    billing,
    PdfView: isPdfViewLoading ? LoadingPdfView : LoadedPdfView,
    sharing: {
      shareFile: jest.fn(async () => {}),
      saveFile: canSaveFile ? jest.fn(async () => 'saved') : null,
    },
  };
  const app = await renderApp({ cvs: [{ ...NAMED_CV, ...cv }], server, services, ...options });
  await openCv('Main');
  return { ...app, billing };
}

/** The header shows the page count once the file is written. */
export async function waitForPreview() {
  await screen.findByText(/ · \d+ pages?$/, {}, { timeout: 20_000 });
  await flushPendingWork();
}

export async function renderPreview(options?) {
  const app = await renderEditor(options);
  await pressButton('Preview');
  await waitForPreview();
  return app;
}

/** The first match, because the filter "Pro" precedes the templates whose badge has that text. */
export async function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('radio', { name })[0]);
  await flushPendingWork();
}

/** From Preview, through the Template Picker and back. */
export async function switchTemplate(name: string) {
  await pressButton('Change template');
  await pressRadio(new RegExp(`^${name}`));
  await pressButton(`Preview ${name}`);
  await waitForPreview();
}

/** Whether the file at `location` is the PDF of a named CV with `fields`. Rendering is deterministic. */
export async function isPdfOf(services, location, fields = {}, photo = null) {
  const { bytes } = await renderPdf(createCv({ ...NAMED_CV, ...fields }), photo);
  return Buffer.from(await services.files.readFile(location)).equals(bytes);
}

export function getSharedLocation(services) {
  return services.sharing.shareFile.mock.lastCall[0].location;
}
