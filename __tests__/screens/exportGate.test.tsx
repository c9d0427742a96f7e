import { screen, waitFor } from '@testing-library/react-native';
import { createFakePurchase } from '../../dev/billing/createFakeBilling';
import { FREE_TEMPLATE_IDS, PREMIUM_TEMPLATE_IDS } from '../../src/cv/templateTiers';
import {
  getPdfViews,
  getSharedLocation,
  isPdfOf,
  pressRadio,
  renderPreview,
  waitForPreview,
} from '../support/exportSteps';
import {
  createBillingServer,
  createProEntitlement,
  createSpiedBilling,
  DAY_MS,
} from '../support/fakePurchases';
import { pressButton } from '../support/renderApp';

const LUXE = { templateId: 'luxe' };
const PAYWALL_HEADING = { name: 'Share in every design' };

function createProServer() {
  const server = createBillingServer();
  server.setAccount({ entitlement: createProEntitlement() });
  return server;
}

function advanceClock(durationMs: number) {
  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + durationMs);
}

describe('the export gate for a free user', () => {
  it.each(FREE_TEMPLATE_IDS)('shares %s', async templateId => {
    const { services } = await renderPreview({ cv: { templateId } });

    await pressButton('Share PDF');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it.each(PREMIUM_TEMPLATE_IDS)('opens the Paywall instead of sharing %s', async templateId => {
    const { services } = await renderPreview({ cv: { templateId } });

    await pressButton('Share PDF');

    expect(screen.getByRole('heading', PAYWALL_HEADING)).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('says in Preview that sharing needs Pro', async () => {
    await renderPreview({ cv: LUXE });

    expect(screen.getByText('Free to try. Sharing needs Pro.')).toBeOnTheScreen();
  });

  it('shares nothing when the Paywall is closed, and can be tried again', async () => {
    const { services } = await renderPreview({ cv: LUXE });
    await pressButton('Share PDF');

    await pressButton('Close');

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
  });

  it('warns of left-out characters before it asks for money', async () => {
    await renderPreview({ cv: { ...LUXE, headline: '東京' } });

    await pressButton('Share PDF');

    expect(screen.getByText('Some characters are left out')).toBeOnTheScreen();
  });

  it('leads from the Paywall to a free template and back to one Preview', async () => {
    const { services } = await renderPreview({ cv: LUXE });
    await pressButton('Share PDF');
    await pressButton('Free templates');
    expect(screen.getByRole('radio', { name: 'Free' })).toBeChecked();
    await pressRadio('Nordic');
    await pressButton('Preview Nordic');
    await waitForPreview();

    await pressButton('Share PDF');

    expect(getPdfViews()).toHaveLength(1);
    expect(await isPdfOf(services, getSharedLocation(services), { templateId: 'nordic' })).toBe(
      true,
    );
  });
});

describe('after a purchase at the gate', () => {
  it('shares without another tap', async () => {
    const { services } = await renderPreview({ cv: LUXE });
    await pressButton('Share PDF');

    await pressButton(/^Buy yearly/);

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled(), { timeout: 10_000 });
    expect(await isPdfOf(services, getSharedLocation(services), LUXE)).toBe(true);
  });

  it('continues Save to Files as a save', async () => {
    const { services } = await renderPreview({ cv: LUXE, canSaveFile: true });
    await pressButton('Save to Files');
    expect(services.sharing.saveFile).not.toHaveBeenCalled();

    await pressButton(/^Buy yearly/);
    await pressButton('Continue');

    expect(services.sharing.saveFile).toHaveBeenCalledTimes(1);
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('the export gate for a subscriber', () => {
  it('shares a premium template offline', async () => {
    const { services } = await renderPreview({
      cv: LUXE,
      server: createProServer(),
      isOnline: false,
    });

    await pressButton('Share PDF');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('closes when the cached entitlement expires, and says when it ended', async () => {
    await renderPreview({ cv: LUXE, server: createProServer(), isOnline: false });
    advanceClock(2 * DAY_MS);

    await pressButton('Share PDF');

    expect(screen.getByText(/^Luxe is one of 8 Pro templates\.\sPro ended on /)).toBeOnTheScreen();
  });

  it('picks up a renewal instead of selling Pro again', async () => {
    const billing = createSpiedBilling();
    const { services } = await renderPreview({ cv: LUXE, server: createProServer(), billing });
    advanceClock(2 * DAY_MS);
    billing.getEntitlement.mockResolvedValue(createFakePurchase('monthly'));

    await pressButton('Share PDF');
    await pressButton('Continue');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});
