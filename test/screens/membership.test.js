import { MS_PER_DAY, MS_PER_MINUTE } from '@quickfire/domain';
import { screen } from '@testing-library/react-native';
import { createBilling } from 'services/billing';
import { advanceSeconds, launchAsMember, reopenApp, restartApp, setOnline } from '../support/app';
import { openTab, pressButton } from '../support/interactions';
import { buildPlanInProgress, buildWorkout } from '../support/records';

describe('the Paywall', () => {
  let member;
  let services;

  beforeEach(async () => {
    ({ member, services } = await launchAsMember());
    await pressButton('Get your 30-day plan');
  });

  test('shows the price and the trial of the offer', () => {
    expect(screen.getByText('$9.99')).toBeOnTheScreen();
    expect(screen.getByText('7 days free')).toBeOnTheScreen();
  });

  test.each([
    ['purchased', /^Welcome to Quickfire Plus/],
    ['cancelled', /^Purchase cancelled/],
    ['pending', /^Your purchase is waiting for approval/],
    ['failed', /^The store couldn’t complete that/],
  ])('has its own wording for the outcome %s', async (outcome, expectedText) => {
    services.billing.setOutcome(outcome);
    await pressButton('Subscribe');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await pressButton('Restore purchases');
    expect(screen.getByText('We found no membership to restore.')).toBeOnTheScreen();
  });

  test('unlocks a purchase while the server is unreachable, and sends it on reconnect', async () => {
    await setOnline(false);
    await pressButton('Subscribe');
    expect(screen.getByText('Next in your plan')).toBeOnTheScreen();
    await setOnline(true);
    expect(await member.sendRequest('GET', '/me')).toMatchObject({ entitlement: { active: true } });
  });
});

test('without an offer, Today and the Paywall promise no trial', async () => {
  await launchAsMember({
    configureServices(services) {
      services.billing = createBilling();
    },
  });
  await pressButton('Part of Plus, which isn’t on sale yet.');
  expect(screen.getByText('Plus isn’t on sale yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('the last known entitlement holds offline until expiresAt', async () => {
  const { member } = await launchAsMember({ isSubscriber: true });
  const { entitlement } = await member.sendRequest('GET', '/me');
  await setOnline(false);
  await restartApp({ afterMs: Date.parse(entitlement.expiresAt) - Date.now() - MS_PER_MINUTE });
  expect(screen.getByText('Next in your plan')).toBeOnTheScreen();
  await advanceSeconds(61);
  expect(screen.getByText('Your plan is waiting')).toBeOnTheScreen();
});

describe('after expiry', () => {
  async function launchAsFormerSubscriber(memberOptions) {
    await launchAsMember({ isSubscriber: true, ...memberOptions });
    await reopenApp({ afterMs: 100 * MS_PER_DAY });
  }

  test('a custom workout with a locked exercise stays saved and cannot start', async () => {
    await launchAsFormerSubscriber({ workouts: [buildWorkout({ exerciseIds: ['v-up'] })] });
    await openTab('Workouts');
    await pressButton(/^Coffee Break.*, locked$/);
    await pressButton('Unlock with Plus');
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('the plan keeps its next day', async () => {
    await launchAsFormerSubscriber(buildPlanInProgress(3));
    await pressButton('Pick up at day 4 with Plus.');
    await pressButton('Subscribe');
    expect(screen.getByRole('button', { name: /^Day 4:/ })).toBeOnTheScreen();
  });

  test('a locked instructor falls back to a free one', async () => {
    await launchAsFormerSubscriber({ profile: { instructorId: 'robot' } });
    await pressButton('Today’s challenge');
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Drill sergeant$/i);
  });
});
