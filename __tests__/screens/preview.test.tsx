import { act, screen } from '@testing-library/react-native';
import twelveJobsCv from '../../dev/sampleCvs/twelve-jobs-en.json';
import { layoutCv } from '../../src/pdf/layoutCv';
import { MAX_TEMPORARY_PDF_COUNT } from '../../src/screens/preview/draftPdf';
import {
  getPdfViews,
  isPdfOf,
  pressRadio,
  renderEditor,
  renderPreview,
  switchTemplate,
  waitForPreview,
} from '../support/exportSteps';
import { flushPendingWork, pressButton } from '../support/renderApp';

const LOADING = { name: 'Preparing your PDF' };

function getViewedLocation() {
  return { root: 'cache', path: getPdfViews()[0].props.uri.replace('file:///cache/', '') };
}

function listPdfPaths(phone) {
  return [...phone.files.keys()].filter(path => path.endsWith('.pdf'));
}

describe('Preview', () => {
  it('gives the viewer the PDF of the draft', async () => {
    const { services } = await renderPreview();

    expect(await isPdfOf(services, getViewedLocation())).toBe(true);
  });

  it('shows the template and the page count', async () => {
    const pageCount = layoutCv(twelveJobsCv, { hasPhoto: false }).pages.length;

    await renderPreview({ cv: twelveJobsCv });

    expect(screen.getByText(`Classic · ${pageCount} pages`)).toBeOnTheScreen();
  });

  it('follows a change of template', async () => {
    const { services } = await renderPreview();

    await switchTemplate('Luxe');

    expect(await isPdfOf(services, getViewedLocation(), { templateId: 'luxe' })).toBe(true);
  });

  it('works offline', async () => {
    await renderPreview({ isOnline: false });

    expect(getPdfViews()).toHaveLength(1);
  });

  it('shows a placeholder until the viewer has loaded', async () => {
    await renderPreview({ isPdfViewLoading: true });
    expect(screen.getByRole('progressbar', LOADING)).toBeOnTheScreen();

    act(() => getPdfViews()[0].props.onLoad());

    expect(screen.queryByRole('progressbar', LOADING)).toBeNull();
  });

  it('replaces the document only after the viewer has loaded it', async () => {
    await renderPreview({ isPdfViewLoading: true });
    const firstLocation = getViewedLocation();
    await switchTemplate('Classic');
    expect(getViewedLocation()).toEqual(firstLocation);

    act(() => getPdfViews()[0].props.onLoad());

    expect(getViewedLocation()).not.toEqual(firstLocation);
  });

  it('mounts the viewer only after the screen transition', async () => {
    const { services } = await renderEditor();
    const { writeFile } = services.files;
    const heldWrite = new Promise(resolve => {
      services.files.writeFile = (...parameters) =>
        new Promise(finish => resolve(() => finish(writeFile(...parameters))));
    });
    await pressButton('Preview');
    const nativeScreen = screen.UNSAFE_root.findAll(node => node.props.onWillAppear).at(-1);
    act(() => nativeScreen.props.onWillAppear());
    await act(() => jest.advanceTimersByTimeAsync(0));
    (await heldWrite)();
    await waitForPreview();
    expect(getPdfViews()).toHaveLength(0);

    act(() => nativeScreen.props.onAppear());

    expect(getPdfViews()).toHaveLength(1);
  });

  it('renders nothing while the Template Picker covers it', async () => {
    const { phone } = await renderPreview();
    await pressButton('Change template');

    await pressRadio('Classic');
    await act(() => jest.advanceTimersByTimeAsync(0));
    await flushPendingWork();

    expect(listPdfPaths(phone)).toHaveLength(1);
  });
});

describe('Preview after a failure', () => {
  it('retries when the file could not be written', async () => {
    const { services } = await renderEditor();
    jest.spyOn(services.files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Preview');
    await screen.findByText("Couldn't show the preview");

    await pressButton('Try again');
    await waitForPreview();

    expect(getPdfViews()).toHaveLength(1);
  });

  it('retries when the viewer could not open the file', async () => {
    await renderPreview({ isPdfViewLoading: true });
    act(() => getPdfViews()[0].props.onError());

    await pressButton('Try again');
    await waitForPreview();

    expect(getPdfViews()).toHaveLength(1);
  });

  it('still shares when only the viewer failed', async () => {
    const { services } = await renderPreview({ isPdfViewLoading: true });
    act(() => getPdfViews()[0].props.onError());

    await pressButton('Share PDF');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('temporary PDFs', () => {
  it('are written only under the cache root', async () => {
    const { phone } = await renderPreview();

    await pressButton('Share PDF');

    expect(listPdfPaths(phone)).toEqual(Array(2).fill(expect.stringMatching(/^cache\//)));
  });

  it('do not pile up over many previews and shares', async () => {
    const { phone } = await renderPreview();

    for (const name of ['Classic', 'Nordic', 'Minimal', 'Developer']) {
      await switchTemplate(name);
      await pressButton('Share PDF');
    }

    expect(listPdfPaths(phone)).toHaveLength(2 * MAX_TEMPORARY_PDF_COUNT);
  });

  it('keep a shared file for its recipient while the user goes on', async () => {
    const { services } = await renderPreview();
    await pressButton('Share PDF');
    const [{ location }] = services.sharing.shareFile.mock.lastCall;

    await switchTemplate('Classic');
    await pressButton('Share PDF');
    await pressButton('Back');

    expect(await isPdfOf(services, location)).toBe(true);
  });
});
