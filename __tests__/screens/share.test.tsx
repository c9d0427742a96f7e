import { fireEvent, screen, within } from '@testing-library/react-native';
import sharp from 'sharp';
import {
  getSharedLocation,
  isPdfOf,
  pressRadio,
  renderEditor,
  renderPreview,
  waitForPreview,
} from '../support/exportSteps';
import { flushPendingWork, pressButton } from '../support/renderApp';

const PHOTO_KEY = '7d1c1f0e-5a52-4a4f-9d0c-3f4f3f1f8a11';

function getDialog() {
  return within(screen.UNSAFE_getAllByProps({ role: 'alertdialog' })[0]);
}

async function createPhoto() {
  const create = { width: 600, height: 600, channels: 3, background: 'teal' };
  return new Uint8Array(await sharp({ create }).jpeg().toBuffer());
}

describe('Share', () => {
  it('sends the PDF under an ASCII file name made from the full name', async () => {
    const { services } = await renderPreview();

    await pressButton('Share PDF');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      location: { root: 'cache', path: expect.stringMatching(/\/Gul-Sen-CV\.pdf$/) },
      mimeType: 'application/pdf',
    });
  });

  it('sends the current draft when the preview has not caught up', async () => {
    const { services } = await renderPreview();
    await pressButton('Change template');
    await pressRadio('Classic');

    fireEvent.press(screen.getByRole('button', { name: 'Preview Classic' }));
    fireEvent.press(screen.getByRole('button', { name: 'Share PDF' }));
    await waitForPreview();

    expect(await isPdfOf(services, getSharedLocation(services), { templateId: 'classic' })).toBe(
      true,
    );
  });

  it('opens one share sheet for a double tap', async () => {
    const { services } = await renderPreview();
    services.sharing.shareFile.mockReturnValue(new Promise(() => {}));

    await pressButton('Share PDF');
    await pressButton('Share PDF');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('offers a retry after a failure', async () => {
    const { services } = await renderPreview();
    services.sharing.shareFile.mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Share PDF');
    expect(screen.getByText("Couldn't share the PDF.")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
    expect(screen.queryByText("Couldn't share the PDF.")).toBeNull();
  });
});

describe('Save to Files', () => {
  it('is absent where the share sheet offers it', async () => {
    await renderPreview({ canSaveFile: false });

    expect(screen.queryByRole('button', { name: 'Save to Files' })).toBeNull();
  });

  it('saves the PDF and says so', async () => {
    const { services } = await renderPreview({ canSaveFile: true });

    await pressButton('Save to Files');

    expect(await isPdfOf(services, services.sharing.saveFile.mock.lastCall[0].location)).toBe(true);
    expect(screen.getByText('PDF saved')).toBeOnTheScreen();
  });

  it('says nothing when the user cancels', async () => {
    const { services } = await renderPreview({ canSaveFile: true });
    services.sharing.saveFile.mockResolvedValue('cancelled');

    await pressButton('Save to Files');

    expect(screen.queryByText(/PDF saved|Couldn't save/)).toBeNull();
  });

  it('retries the save, not a share, after a failure', async () => {
    const { services } = await renderPreview({ canSaveFile: true });
    services.sharing.saveFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Save to Files');

    await pressButton('Try again');

    expect(services.sharing.saveFile).toHaveBeenCalledTimes(2);
  });
});

describe('Share with a field to correct', () => {
  it('leads to the name field when the name is missing', async () => {
    const { services } = await renderPreview({ cv: { fullName: '' } });
    await pressButton('Share PDF');

    fireEvent.press(getDialog().getByRole('button', { name: 'Add name' }));
    await flushPendingWork();

    expect(screen.getByLabelText('Full name')).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('names an invalid email and leads to its field', async () => {
    await renderEditor();
    await pressButton(/Gül Şen/);
    fireEvent.changeText(screen.getByLabelText(/^Email/), 'gul@');
    await pressButton('Preview');
    await pressButton('Share PDF');
    expect(getDialog().getByText('Enter an address like name@example.com.')).toBeOnTheScreen();

    await pressButton('Fix it');

    expect(screen.getByLabelText(/^Email/)).toHaveDisplayValue('gul@');
  });
});

describe('Share with characters that no font has', () => {
  const cv = { headline: 'Мария at 東京 🚀' };

  it('lists them first', async () => {
    const { services } = await renderPreview({ cv });

    await pressButton('Share PDF');

    expect(getDialog().getByText(/these:\s東 京 🚀$/)).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it.each([
    ['Continue without them', 1],
    ['Cancel', 0],
  ])('after "%s" shares %i times', async (answer, shareCount) => {
    const { services } = await renderPreview({ cv });
    await pressButton('Share PDF');

    await pressButton(answer);

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(shareCount);
  });

  it('counts the rest of a long list', async () => {
    const summary = String.fromCodePoint(
      ...Array.from({ length: 100 }, (_, index) => 0x4e00 + index),
    );
    await renderPreview({ cv: { summary } });

    await pressButton('Share PDF');

    expect(getDialog().getByText(/ and 40 more$/)).toBeOnTheScreen();
  });
});

describe('Share with a photo that is not on this phone', () => {
  const cv = { photoKey: PHOTO_KEY };

  it('asks before it leaves the photo out', async () => {
    const { services } = await renderPreview({ cv });
    await pressButton('Share PDF');
    expect(services.sharing.shareFile).not.toHaveBeenCalled();

    await pressButton('Continue without photo');

    expect(await isPdfOf(services, getSharedLocation(services))).toBe(true);
  });

  it('says so when a retry could not download it', async () => {
    await renderPreview({ cv });

    await pressButton('Try again');

    expect(screen.getByText("The photo couldn't be downloaded yet.")).toBeOnTheScreen();
  });

  it('includes the photo once a retry has downloaded it', async () => {
    const photo = await createPhoto();
    const { server, services } = await renderPreview({ cv });
    server.addRoute('GET /cvs/:id/photo', () => ({ status: 200, body: photo }));
    await pressButton('Try again');

    await pressButton('Share PDF');

    expect(await isPdfOf(services, getSharedLocation(services), cv, photo)).toBe(true);
  });
});
