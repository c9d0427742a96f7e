import { screen } from '@testing-library/react-native';
import { createProblem } from '../support/fakeServer';
import { pressButton, relaunchApp, renderApp, setOnline } from '../support/renderApp';

const APPLE = 'Continue with Apple';
const GOOGLE = 'Continue with Google';

describe('Sign-in', () => {
  it.each([
    [APPLE, 'platform'],
    [GOOGLE, 'google'],
  ])('opens the CV list after "%s"', async (label, provider) => {
    const { server } = await renderApp({ isSignedIn: false });

    await pressButton(label);

    expect(screen.getByText('My CVs')).toBeOnTheScreen();
    expect(server.getAccount().user.provider).toBe(provider);
  });

  it('ignores both buttons while a sign-in is in progress', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.authorizer.authorize.mockReturnValue(new Promise(() => {}));
    await pressButton(GOOGLE);

    await pressButton(GOOGLE);
    await pressButton(APPLE);

    expect(screen.getByRole('button', { name: GOOGLE })).toBeBusy();
    expect(services.authorizer.authorize).toHaveBeenCalledTimes(1);
  });

  it('shows no error when the user cancels', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.authorizer.authorize.mockResolvedValue({ status: 'cancelled' });

    await pressButton(GOOGLE);

    expect(screen.queryByText("Couldn't sign you in.")).toBeNull();
    expect(screen.getByRole('button', { name: GOOGLE })).toBeEnabled();
  });

  it('shows the retry banner when the server refuses the ID token', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    server.failNext('POST /auth/session', createProblem(401, 'sign_in_failed'));

    await pressButton(GOOGLE);

    expect(screen.getByText("Couldn't sign you in.")).toBeOnTheScreen();
  });

  it('retries with the provider that failed', async () => {
    const { server, services } = await renderApp({ isSignedIn: false });
    services.authorizer.authorize.mockRejectedValueOnce(new Error('authorization failed'));
    await pressButton(APPLE);

    await pressButton('Try again');

    expect(server.getAccount().user.provider).toBe('platform');
  });

  it('disables both buttons and asks for a connection while offline', async () => {
    await renderApp({ isSignedIn: false, isOnline: false });

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: APPLE })).toBeDisabled();
    expect(screen.getByRole('button', { name: GOOGLE })).toBeDisabled();
  });

  it('enables the buttons when the connection returns', async () => {
    const { services } = await renderApp({ isSignedIn: false, isOnline: false });

    await setOnline(services, true);

    expect(screen.queryByText('Connect to sign in')).toBeNull();
    expect(screen.getByRole('button', { name: GOOGLE })).toBeEnabled();
  });

  it('says that the session has ended when it expires', async () => {
    const { server, services } = await renderApp();
    server.expireSessions();

    await relaunchApp(services);

    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
  });

  it('says that the account was deleted when another phone deleted it', async () => {
    const { server, services } = await renderApp();
    server.deleteAccount();

    await relaunchApp(services);

    expect(screen.getByText('Your account and all its data have been deleted.')).toBeOnTheScreen();
  });

  it('follows the language of the phone', async () => {
    await renderApp({ isSignedIn: false, language: 'tr' });

    expect(screen.getByRole('button', { name: 'Google ile devam et' })).toBeOnTheScreen();
  });
});
