import { fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../app.json';
import { createFakeServer, createProblem } from '../support/fakeServer';
import { flushPendingWork, pressButton, renderApp, runCardAction } from '../support/renderApp';

async function renderSettings(account = {}, options = {}) {
  const server = createFakeServer();
  server.setAccount(account);
  const app = await renderApp({ server, ...options });
  await pressButton('Settings');
  return app;
}

async function chooseOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushPendingWork();
}

function getAllowance(name: string) {
  return screen.getByRole('progressbar', { name });
}

const PRO = {
  tier: 'pro',
  period: 'yearly',
  expiresAt: new Date('2999-02-09T12:00').toISOString(),
};

describe('the plan in Settings', () => {
  it('shows what is left of each allowance, and when they reset', async () => {
    await renderSettings({ usage: { assistantUsed: 3, importUsed: 1 } });

    expect(getAllowance('Assistant messages')).toHaveAccessibilityValue({ text: '7 of 10 left' });
    expect(getAllowance('PDF imports')).toHaveAccessibilityValue({ text: '2 of 3 left' });
    expect(screen.getByText(/^Your allowance resets .* at \d\d:\d\d/)).toBeOnTheScreen();
  });

  it('shows none left when usage from a lapsed subscription exceeds the free allowance', async () => {
    await renderSettings({ usage: { assistantUsed: 120 } });

    expect(getAllowance('Assistant messages')).toHaveAccessibilityValue({ text: '0 of 10 left' });
  });

  it('refreshes the usage when it opens', async () => {
    const { server } = await renderApp();
    server.setAccount({ usage: { assistantUsed: 9 } });

    await pressButton('Settings');

    expect(getAllowance('Assistant messages')).toHaveAccessibilityValue({ text: '1 of 10 left' });
  });

  it('shows a subscriber the period and the renewal date', async () => {
    await renderSettings({ entitlement: PRO });

    expect(screen.getByText('Pro, yearly')).toBeOnTheScreen();
    expect(screen.getByText('Renews on 9 February 2999 unless you cancel.')).toBeOnTheScreen();
  });

  it('shows the end date of an expired subscription', async () => {
    await renderSettings({
      entitlement: { expiresAt: new Date('2020-02-09T12:00').toISOString() },
    });

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
    expect(screen.getByText('Pro ended on 9 February 2020.')).toBeOnTheScreen();
  });

  it('opens the Paywall from Go Pro', async () => {
    const { services } = await renderSettings();

    await pressButton('Go Pro');

    expect(services.billing.getPlans).toHaveBeenCalled();
  });

  it('does not offer Pro when the server has no store', async () => {
    await renderSettings({ isBillingAvailable: false });

    expect(screen.queryByRole('button', { name: 'Go Pro' })).toBeNull();
  });

  it('says where to manage the subscription when the store does not open', async () => {
    const { services } = await renderSettings({ entitlement: PRO });
    services.device.openSubscriptionSettings.mockRejectedValue(new Error('no store'));

    await pressButton('Manage');

    expect(screen.getByText(/^Couldn't open the store/)).toBeOnTheScreen();
  });

  it('shows the cached plan while offline', async () => {
    await renderSettings({ entitlement: PRO }, { isOnline: false });

    expect(screen.getByText('Pro, yearly')).toBeOnTheScreen();
  });

  it('offers a retry when the plan has never loaded', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    server.addRoute('GET /account', () => createProblem(500, 'internal_error'));
    await pressButton('Continue with Google');
    await pressButton('Settings');
    server.addRoute('GET /account', () => ({ status: 200, body: server.getAccount() }));

    await pressButton('Try again');

    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });
});

describe('language and appearance', () => {
  it('applies a language at once, also offline', async () => {
    await renderSettings({}, { isOnline: false });

    await chooseOption('Türkçe');

    expect(screen.getByText('Ayarlar')).toBeOnTheScreen();
  });

  it('applies an appearance to the system surfaces', async () => {
    const { services } = await renderSettings();

    await chooseOption('Dark');

    expect(services.device.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('stores both in the account', async () => {
    const { server } = await renderSettings();

    await chooseOption('Dark');
    await chooseOption('Türkçe');

    expect(server.getAccount().user).toMatchObject({ appearance: 'dark', uiLanguage: 'tr' });
  });
});

describe('Download my data', () => {
  it('shares one JSON file', async () => {
    const { services } = await renderSettings();

    await pressButton('Download my data');

    expect(services.sharing.shareFile.mock.calls).toEqual([
      [expect.objectContaining({ mimeType: 'application/json' })],
    ]);
  });

  it('warns that a copy made offline may be incomplete', async () => {
    await renderSettings({}, { isOnline: false });

    await pressButton('Download my data');

    expect(screen.getByText('This copy may be incomplete')).toBeOnTheScreen();
  });

  it('reports a share sheet that fails', async () => {
    const { services } = await renderSettings();
    services.sharing.shareFile.mockRejectedValue(new Error('no share sheet'));

    await pressButton('Download my data');

    expect(screen.getByText("Couldn't prepare your data. Try again.")).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('revokes the session and returns to Sign-in after a confirmation', async () => {
    const { server } = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(server.countSessions()).toBe(0);
  });

  it('stays signed in after Cancel', async () => {
    const { server } = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(server.countSessions()).toBe(1);
  });

  it('cannot be left while the server is slow to revoke the session', async () => {
    const { server } = await renderSettings();
    server.failNext('DELETE /auth/session', 'stall');

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
  });

  it('warns first about saves that have not synced', async () => {
    await renderApp({ cvs: [{}], isOnline: false });
    await runCardAction('Main', 'duplicate');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/^Changes to 1 CV are only on this phone/)).toBeOnTheScreen();
  });

  it('warns first about a deletion that has not synced', async () => {
    await renderApp({ cvs: [{}], isOnline: false });
    await runCardAction('Main', 'delete');
    await pressButton('Delete');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/^Changes to 1 CV are only on this phone/)).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await renderSettings();

    expect(screen.getByText(version)).toBeOnTheScreen();
  });

  it("shows a font's licence text", async () => {
    await renderSettings();
    await pressButton('Licences');

    await pressButton(/^Inter,/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
  });

  it("shows a library's licence text", async () => {
    await renderSettings();
    await pressButton('Licences');
    await chooseOption('Libraries');

    await pressButton(/^@gorhom\/bottom-sheet,/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
