import {screen, userEvent} from '@testing-library/react-native';
import {createFakeBilling} from '../../../dev/fakes/fakeBilling';
import {createTestServices} from '../../../test/createTestServices';
import {createAccount, createEntitlement, NOW, PLANS} from '../../../test/factories';
import {type FakeRoutes, Refusal} from '../../../test/fakeApi';
import {renderApp, resumeApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {Entitlement} from '../../models/billing';

const DAY_MS = 86_400_000;
const EXPIRED_TRIAL = createEntitlement({active: false, expiresAt: NOW});
const SUBSCRIPTION = createEntitlement({
  source: 'store',
  planId: 'annual',
  expiresAt: '2028-01-15T17:00:00.000Z',
});

function createRoutes(initialEntitlement: Entitlement): FakeRoutes {
  let entitlement = initialEntitlement;
  return {
    'GET /entitlements': () => entitlement,
    'GET /entitlements/plans': () => ({plans: PLANS, trialDays: 7}),
    'POST /dev/billing/receipt': () => ({receipt: 'receipt'}),
    'POST /entitlements/store': () => (entitlement = SUBSCRIPTION),
  };
}

async function renderWithStore(entitlement = EXPIRED_TRIAL) {
  const services = createTestServices();
  const fakeBilling = createFakeBilling(services.storage);
  services.createBillingService = fakeBilling.createService;
  const {api} = await renderApp({services, routes: createRoutes(entitlement)});
  await screen.findByRole('button', {name: /See plans/});
  return {api, fakeBilling};
}

describe('the trial', () => {
  it('shows its days left on Today', async () => {
    await renderApp({routes: createRoutes(createEntitlement())});
    expect(await screen.findByText('Free trial: 3 days left')).toBeOnTheScreen();
  });

  it('is kept after a restart offline, until expiresAt', async () => {
    const {services} = await renderApp({routes: createRoutes(createEntitlement())});
    await screen.findByText('Free trial: 3 days left');
    screen.unmount();

    services.clock.offsetMs = 2 * DAY_MS;
    await renderApp({services, account: null});
    expect(await screen.findByText('Free trial: 1 day left')).toBeOnTheScreen();

    services.clock.offsetMs = 3 * DAY_MS;
    await resumeApp();
    expect(await screen.findByText('Your free trial has ended')).toBeOnTheScreen();
  });
});

describe('a gated action', () => {
  it('resumes after a purchase', async () => {
    await renderWithStore();
    await pressButton('Build my routines');
    await pressButton('Add a habit');
    await pressButton('Subscribe for $59.99 a year');
    await pressButton('Continue');
    expect(await screen.findByRole('heading', {name: 'New habit'})).toBeOnTheScreen();
  });

  it('is dropped when the paywall closes without a purchase', async () => {
    await renderWithStore();
    await pressButton('Build my routines');
    await pressButton('Add a habit');
    await pressButton('Close');

    await pressButton('See plans');
    await pressButton('Subscribe for $59.99 a year');
    await pressButton('Continue');
    expect(await screen.findByRole('button', {name: 'Add a habit'})).toBeOnTheScreen();
    expect(screen.queryByRole('heading', {name: 'New habit'})).toBeNull();
  });
});

describe('the paywall', () => {
  it.each([
    ['pending', /waiting for approval/],
    ['cancelled', /You weren’t charged/],
    ['failed', /The store couldn’t finish/],
  ] as const)('explains a %s purchase', async (outcome, expectedMessage) => {
    const {fakeBilling} = await renderWithStore();
    fakeBilling.purchaseOutcome = outcome;
    await pressButton(/See plans/);
    await pressButton('Subscribe for $59.99 a year');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderWithStore();
    await pressButton(/See plans/);
    await pressButton('Restore purchase');
    expect(await screen.findByText(/no active plan/)).toBeOnTheScreen();
  });

  it('says that purchasing is unavailable with the release service', async () => {
    await renderApp({routes: createRoutes(EXPIRED_TRIAL)});
    await pressButton(/See plans/);
    expect(await screen.findByText('$7.99 a month')).toBeOnTheScreen();
    expect(screen.getByText(/Plans can’t be bought/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Subscribe/})).toBeNull();
  });

  it('keeps a refused club code in its field', async () => {
    const {api} = await renderWithStore();
    api.routes['POST /entitlements/club'] = () => {
      throw new Refusal('club_full');
    };
    await pressButton(/See plans/);
    await pressButton('Club member code');
    await userEvent.paste(await screen.findByLabelText('Code'), 'river side');
    await pressButton('Use code');
    expect(await screen.findByText(/Every spot for that code is taken/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('river side');
  });

  it('explains coverage to an adult and offers no plan', async () => {
    await renderApp({
      account: createAccount({role: 'coach', profile: null}),
      routes: createRoutes(EXPIRED_TRIAL),
    });
    await pressButton('Settings');
    await pressButton(/Membership/);
    expect(await screen.findByRole('heading', {name: 'Notes are paused'})).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
