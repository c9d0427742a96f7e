import { screen } from '@testing-library/react-native';
import { formatPrice, getYearlySavingPercent } from '../../src/screens/paywall/prices';
import { pressRadio, renderPreview } from '../support/exportSteps';
import { createBillingServer, createSpiedBilling, PURCHASES_ROUTE } from '../support/fakePurchases';
import { createProblem } from '../support/fakeServer';
import { pressButton, renderApp, setOnline } from '../support/renderApp';

const BUY_YEARLY = 'Buy yearly · $29.99';
const RESTORE = 'Restore purchase';
const SUCCESS_HEADING = { name: 'You have Sayfa Pro' };
const NO_STORE_HEADING = { name: "Subscriptions aren't available" };

/** Opens the Paywall from Settings. */
async function renderPaywall(
  scenario = 'success',
  { server = createBillingServer(), ...options } = {},
) {
  const billing = createSpiedBilling(scenario);
  const app = await renderApp({ server, services: { billing }, ...options });
  await pressButton('Settings');
  await pressButton('Go Pro');
  return { ...app, billing };
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

describe('the offer', () => {
  it("shows the store's prices, with the yearly plan chosen", async () => {
    await renderPaywall();

    expect(
      screen.getByRole('radio', { name: 'Yearly, $29.99, $2.50 a month, Save 49%' }),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', { name: 'Monthly, $4.99, Cancel any time' }),
    ).not.toBeChecked();
  });

  it("compares the server's allowances", async () => {
    const server = createBillingServer();
    server.setAccount({
      allowances: { free: { assistant: 7, import: 2 }, pro: { assistant: 90, import: 20 } },
    });

    await renderPaywall('success', { server });

    expect(screen.getByLabelText('Templates to share: 5 on Free, 13 on Pro')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Assistant messages a day: 7 on Free, 90 on Pro'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('PDF imports a day: 2 on Free, 20 on Pro')).toBeOnTheScreen();
  });

  it('cannot be bought while the prices load', async () => {
    await renderPaywall('stalled');

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
  });

  it('loads the prices again on a retry', async () => {
    const { billing } = await renderPaywall('storeError');
    billing.scenario = 'success';

    await pressButton('Try again');

    expect(getButton(BUY_YEARLY)).toBeEnabled();
  });

  it('disables Buy and Restore offline', async () => {
    await renderPaywall('success', { isOnline: false });

    expect(screen.getByText(/^You're offline\. Connect to buy/)).toBeOnTheScreen();
    expect(getButton(BUY_YEARLY)).toBeDisabled();
    expect(getButton(RESTORE)).toBeDisabled();
  });

  it('loads the prices when the connection returns', async () => {
    const { billing, services } = await renderPaywall('storeError', { isOnline: false });
    billing.scenario = 'success';

    await setOnline(services, true);

    expect(getButton(BUY_YEARLY)).toBeEnabled();
  });
});

describe('Buy', () => {
  it('buys the chosen plan', async () => {
    const { server } = await renderPaywall();
    await pressRadio(/^Monthly/);

    await pressButton('Buy monthly · $4.99');

    expect(screen.getByRole('heading', SUCCESS_HEADING)).toBeOnTheScreen();
    expect(server.getAccount().entitlement).toMatchObject({ tier: 'pro', period: 'monthly' });
  });

  it('accepts no other action while the store is working', async () => {
    const { billing } = await renderPaywall();
    billing.scenario = 'stalled';

    await pressButton(BUY_YEARLY);

    expect(getButton('Completing purchase…')).toBeBusy();
    expect(getButton(RESTORE)).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
  });

  it.each([
    ['cancelled', "Purchase cancelled. You haven't been charged."],
    ['failed', "The purchase didn't go through. Try again."],
  ])('explains a %s purchase and stays available', async (scenario, message) => {
    await renderPaywall(scenario);

    await pressButton(BUY_YEARLY);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getButton(BUY_YEARLY)).toBeEnabled();
  });

  it('offers activation, not a second payment, when the server missed the purchase', async () => {
    const { server } = await renderPaywall();
    server.failNext(PURCHASES_ROUTE, 'dropRequest');
    await pressButton(BUY_YEARLY);
    expect(screen.queryByRole('button', { name: BUY_YEARLY })).toBeNull();

    await pressButton('Activate Pro');

    expect(screen.getByRole('heading', SUCCESS_HEADING)).toBeOnTheScreen();
  });

  it('keeps saying that the payment went through when the connection drops', async () => {
    const { server, services } = await renderPaywall();
    server.failNext(PURCHASES_ROUTE, 'dropRequest');
    await pressButton(BUY_YEARLY);

    await setOnline(services, false);

    expect(screen.getByText(/^Your payment went through/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('makes the user Pro', async () => {
    await renderPaywall();

    await pressButton(RESTORE);

    expect(screen.getByRole('heading', SUCCESS_HEADING)).toBeOnTheScreen();
  });

  it.each([
    ['nothingToRestore', /no purchase to restore/],
    ['expired', /earlier subscription has ended/],
    ['failed', /Couldn't reach the store/],
  ])('explains the store scenario %s', async (scenario, message) => {
    await renderPaywall(scenario);

    await pressButton(RESTORE);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('explains a purchase that serves another account', async () => {
    const { server } = await renderPaywall();
    server.failNext(PURCHASES_ROUTE, createProblem(409, 'purchase_in_use'));

    await pressButton(RESTORE);

    expect(screen.getByText(/belongs to another Sayfa account/)).toBeOnTheScreen();
  });
});

describe('without a store', () => {
  it('says so and offers a free template at Share', async () => {
    await renderPreview({ cv: { templateId: 'luxe' }, billing: createSpiedBilling('noStore') });
    await pressButton('Share PDF');
    expect(screen.getByRole('heading', NO_STORE_HEADING)).toBeOnTheScreen();

    await pressButton('Choose a free template');

    expect(screen.getByRole('radio', { name: 'Free' })).toBeChecked();
  });

  it('sells nothing that the server could not verify', async () => {
    const server = createBillingServer();
    server.setAccount({ isBillingAvailable: false });
    await renderPreview({ cv: { templateId: 'luxe' }, server });

    await pressButton('Share PDF');

    expect(screen.getByRole('heading', NO_STORE_HEADING)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });
});

describe('prices', () => {
  it.each([
    ['en', { price: 1019.99, currencyCode: 'USD' }, '$1,019.99'],
    ['tr', { price: 1019.99, currencyCode: 'TRY' }, '₺1.019,99'],
    ['en', { price: 600, currencyCode: 'JPY' }, '¥600'],
  ])('are formatted in %s: %j as %s', (language, plan, expected) => {
    expect(formatPrice(plan, language)).toBe(expected);
  });

  it.each([
    [{ monthly: 5, yearly: 30 }, 50],
    [{ monthly: 4.99, yearly: 29.99 }, 49],
    [{ monthly: 5, yearly: 70 }, 0],
    [{ yearly: 30 }, 0],
  ])('%j give a yearly saving of %i percent', (prices, expected) => {
    const plans = Object.entries(prices).map(([period, price]) => ({ period, price }));

    expect(getYearlySavingPercent(plans)).toBe(expected);
  });
});
