import { fireEvent, screen } from '@testing-library/react-native';
import { expandSection, renderEditor, saveCv, typeText } from '../support/editorSteps';
import { flushPendingWork, openCv, pressButton, renderApp } from '../support/renderApp';

const LANGUAGES = [
  { id: 'ad9898cd-34bc-460b-acaf-be9381b7110b', language: 'Turkish', level: 'native' },
  { id: '82ccd5c5-80e5-4583-9ffc-50690d97714d', language: 'German', level: 'basic' },
];

describe('Save', () => {
  it('is disabled until something changes', async () => {
    await renderEditor();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('trims the field that is still being typed', async () => {
    const { server } = await renderEditor();

    await typeText('Full name', '  Gül Şen ');

    expect((await saveCv(server)).fullName).toBe('Gül Şen');
  });

  it('names an invalid email instead of saving', async () => {
    const { server } = await renderEditor();
    await typeText('Email', 'gul@');

    const cv = await saveCv(server);

    expect(cv.email).toBeNull();
    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  it('keeps an over-long summary whole and gives the limit', async () => {
    await renderEditor();
    await expandSection('Summary');
    await typeText('Summary', 'x'.repeat(1600));

    await pressButton('Save');

    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('x'.repeat(1600));
    expect(screen.getByText('Shorten this to 1500 characters.')).toBeOnTheScreen();
  });

  it('reports a failed write and leaves the draft unsaved', async () => {
    const { services } = await renderEditor();
    await typeText('Full name', 'Gül');
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');
    await pressButton('OK');

    expect(screen.getByRole('button', { name: 'Main, unsaved changes' })).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  it('reverts a typed field in one step', async () => {
    await renderEditor();
    await typeText('Headline', 'Ana');
    await typeText('Headline', 'Analyst');

    await pressButton('Undo');

    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('');
  });

  it('is disabled after Save', async () => {
    await renderEditor();
    await typeText('Headline', 'Analyst');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('leaving', () => {
  it('needs no confirmation without changes', async () => {
    await renderEditor();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'My CVs' })).toBeOnTheScreen();
  });

  it('keeps the changes when the user keeps editing', async () => {
    await renderEditor();
    await typeText('Headline', 'Analyst');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Headline')).toHaveDisplayValue('Analyst');
  });
});

describe('photo', () => {
  it('leads to the system settings when permission is denied', async () => {
    const { services } = await renderEditor();
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await pressButton('Add photo');

    await pressButton('Open Settings');

    expect(services.device.openAppSettings).toHaveBeenCalled();
  });

  it('says so when the picker fails', async () => {
    const { services } = await renderEditor();
    services.photoPicker.pickPhoto.mockRejectedValue(new Error('decode failed'));

    await pressButton('Add photo');

    expect(screen.getByText("Couldn't use this photo. Try another one.")).toBeOnTheScreen();
  });

  it('does not reach a CV that was opened while it was still being cropped', async () => {
    const { services } = await renderApp({ cvs: [{ title: 'Main' }, { title: 'Other' }] });
    let finishCrop;
    services.photoPicker.pickPhoto.mockReturnValue(new Promise(resolve => (finishCrop = resolve)));
    await openCv('Main');
    await pressButton('Add photo');
    await pressButton('Back');
    await openCv('Other');

    finishCrop({ status: 'picked', jpegBytes: Uint8Array.of(1) });
    await flushPendingWork();

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  });

  it('falls back to initials when it is removed', async () => {
    const { services } = await renderEditor();
    services.photoPicker.pickPhoto.mockResolvedValue({
      status: 'picked',
      jpegBytes: Uint8Array.of(1),
    });
    await typeText('Full name', 'Gül Şen');
    await pressButton('Add photo');

    await pressButton('Remove photo');

    expect(screen.getByText('GŞ', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

it('reorders a section through an accessibility action', async () => {
  const { server } = await renderEditor({ languages: LANGUAGES });
  await expandSection('Languages');

  fireEvent(await screen.findByRole('button', { name: 'German, Basic' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect((await saveCv(server)).languages).toEqual([LANGUAGES[1], LANGUAGES[0]]);
});
