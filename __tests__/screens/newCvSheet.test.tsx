import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../support/fakeServer';
import { pressButton, renderApp, setOnline } from '../support/renderApp';

async function renderSheet(options = {}) {
  const app = await renderApp(options);
  await pressButton('New CV');
  await screen.findByLabelText('Title');
  return app;
}

function chooseOption(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function submitTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Create CV');
}

describe('the New CV sheet', () => {
  it('opens a draft with the typed title, without its stray spaces, in the chosen language', async () => {
    const { server } = await renderSheet();
    chooseOption('Türkçe');

    await submitTitle('  Design   roles ');
    await pressButton('Save');

    expect(server.listCvs()).toMatchObject([{ title: 'Design roles', language: 'tr' }]);
  });

  it('stores nothing before Save', async () => {
    const { server } = await renderSheet();

    await submitTitle('Main');

    expect(server.listRequests('PUT /cvs/:id')).toEqual([]);
  });

  it.each([
    ['a blank title', '   ', 'Fill this in to continue.'],
    ['a title of 61 characters', 'a'.repeat(61), 'Shorten this to 60 characters.'],
  ])('refuses %s', async (_, title, expectedMessage) => {
    await renderSheet();

    await submitTitle(title);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('defaults to the interface language', async () => {
    await renderApp({ language: 'tr' });

    await pressButton('Yeni CV');

    expect(await screen.findByRole('radio', { name: 'Türkçe' })).toBeChecked();
  });

  it.each([
    [0, '3 imports left today'],
    [2, '1 import left today'],
    [3, 'No imports left today'],
  ])('after %i imports says "%s"', async (importUsed, expectedHint) => {
    const server = createFakeServer();
    server.setAccount({ usage: { importUsed } });

    await renderSheet({ server });

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('continues to the import screen for Fill from PDF', async () => {
    await renderSheet();
    chooseOption(/^Fill from PDF/);

    await submitTitle('Main');

    expect(screen.getByRole('button', { name: 'Choose a PDF' })).toBeOnTheScreen();
  });

  it('falls back to a blank CV when the connection is lost', async () => {
    const { services } = await renderSheet();
    chooseOption(/^Fill from PDF/);

    await setOnline(services, false);

    expect(screen.getByRole('radio', { name: 'Fill from PDF, Needs a connection' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^A blank CV/ })).toBeChecked();
  });
});
