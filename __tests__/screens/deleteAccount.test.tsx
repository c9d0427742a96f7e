import { act, fireEvent, screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { DeleteAccountScreen } from '../../src/screens/deleteAccount/DeleteAccountScreen';
import { createJpeg } from '../store/cvSteps';
import { createFakeServer, createProblem } from '../support/fakeServer';
import {
  createCv,
  flushPendingWork,
  getCvCard,
  pressButton,
  renderApp,
  runCardAction,
  setOnline,
} from '../support/renderApp';

const SUBMIT = 'Delete my account';
const DELETED_NOTICE = 'Your account and all its data have been deleted.';

async function openDeletion() {
  await pressButton('Settings');
  await pressButton('Delete account');
}

async function renderDeletion(options = {}) {
  const app = await renderApp({ cvs: [{}], ...options });
  await openDeletion();
  return app;
}

function typeWord(text = 'DELETE') {
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

async function submitDeletion() {
  typeWord();
  await pressButton(SUBMIT);
}

function createProServer() {
  const server = createFakeServer();
  server.setAccount({
    entitlement: { tier: 'pro', period: 'yearly', expiresAt: '2999-01-01T00:00:00.000Z' },
  });
  return server;
}

describe('what Delete account tells the user', () => {
  it('counts the CVs and photos', async () => {
    const server = createFakeServer();
    server.seedCv(createCv({ photoKey: createUuid() }), { photoBytes: createJpeg() });

    await renderDeletion({ server });

    expect(screen.getByText('2 CVs')).toBeOnTheScreen();
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });

  it('counts a CV that another phone saved since the last sync', async () => {
    const { server } = await renderApp({ cvs: [{}] });
    server.seedCv(createCv());

    await openDeletion();

    expect(screen.getByText('2 CVs')).toBeOnTheScreen();
  });

  it('counts saves that have not synced', async () => {
    await renderApp({ cvs: [{}], isOnline: false });
    await runCardAction('Main', 'duplicate');

    await openDeletion();

    expect(screen.getByText('2 CVs')).toBeOnTheScreen();
    expect(screen.getByText('1 with changes not yet synced')).toBeOnTheScreen();
  });

  it('gives no count while the list has never loaded', async () => {
    const { server } = await renderApp({ cvs: [{}], isSignedIn: false });
    server.addRoute('GET /cvs', () => createProblem(500, 'internal_error'));
    await pressButton('Continue with Google');

    await openDeletion();

    expect(screen.getByText('All your CVs')).toBeOnTheScreen();
  });

  it('names the one record that is kept', async () => {
    await renderDeletion();

    expect(screen.getByText(/a random ID and the date of deletion/)).toBeOnTheScreen();
  });

  it('offers the data download', async () => {
    const { services } = await renderDeletion();

    await pressButton('Download my data first');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('links a subscriber to the store, which keeps billing', async () => {
    const { services } = await renderDeletion({ server: createProServer() });

    await pressButton('Manage subscription');

    expect(screen.getByText(/The store keeps billing/)).toBeOnTheScreen();
    expect(services.device.openSubscriptionSettings).toHaveBeenCalledTimes(1);
  });

  it('does not mention billing to a free user', async () => {
    await renderDeletion();

    expect(screen.queryByText(/billing/)).toBeNull();
  });
});

describe('confirming the deletion', () => {
  it('keeps the button disabled until the word is complete', async () => {
    await renderDeletion();

    typeWord('DELET');

    expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
  });

  it('asks for SİL in Turkish', async () => {
    await renderApp({ language: 'tr' });
    await pressButton('Ayarlar');
    await pressButton('Hesabı sil');

    fireEvent.changeText(screen.getByLabelText('Onaylamak için SİL yazın'), 'sil');

    expect(screen.getByRole('button', { name: 'Hesabımı sil' })).toBeEnabled();
  });

  it('disables the button and says why while offline', async () => {
    const { services } = await renderDeletion();
    typeWord();

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
    expect(screen.getByText("You're offline. Connect to delete your account.")).toBeOnTheScreen();
  });

  it('disables the button until a download has been shared', async () => {
    const { services } = await renderDeletion();
    services.sharing.shareFile.mockReturnValue(new Promise(() => {}));
    typeWord();

    await pressButton('Download my data first');

    expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
  });

  it('returns to Sign-in with a confirmation', async () => {
    const { server } = await renderDeletion();

    await submitDeletion();

    expect(server.hasAccount()).toBe(false);
    expect(screen.getByText(DELETED_NOTICE)).toBeOnTheScreen();
  });

  it('deletes the account of a subscriber too', async () => {
    const { server } = await renderDeletion({ server: createProServer() });

    await submitDeletion();

    expect(server.hasAccount()).toBe(false);
  });
});

describe('while the deletion is in progress', () => {
  async function startStalledDeletion() {
    const app = await renderDeletion();
    app.server.failNext('DELETE /account', 'stall');
    await submitDeletion();
    return app;
  }

  it('ignores a second tap', async () => {
    const { server } = await startStalledDeletion();

    await pressButton('Deleting…');

    expect(server.listRequests('DELETE /account')).toHaveLength(1);
  });

  it('disables the back button', async () => {
    await startStalledDeletion();

    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });

  it("stays on the screen after the system's back action", async () => {
    await startStalledDeletion();
    const { navigation } = screen.UNSAFE_getByType(DeleteAccountScreen).props;

    act(() => navigation.goBack());
    await flushPendingWork();

    expect(screen.getByText("This can't be undone")).toBeOnTheScreen();
  });
});

describe('when the deletion fails', () => {
  async function failDeletion(fault) {
    const app = await renderDeletion();
    app.server.failNext('DELETE /account', fault);
    await submitDeletion();
    return app;
  }

  it('says so and keeps the CVs on the phone', async () => {
    await failDeletion(createProblem(500, 'internal_error'));
    expect(screen.getByText(/^Couldn't confirm the deletion/)).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('Back');

    expect(getCvCard('Main')).toBeOnTheScreen();
  });

  it('retries without asking for the word again', async () => {
    await failDeletion('dropRequest');

    await pressButton('Try deleting again');

    expect(screen.getByText(DELETED_NOTICE)).toBeOnTheScreen();
  });

  it('finishes by itself when only the response was lost', async () => {
    await failDeletion('dropResponse');

    expect(await screen.findByText(DELETED_NOTICE)).toBeOnTheScreen();
  });
});
