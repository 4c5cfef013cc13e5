import { screen } from '@testing-library/react-native';
import { createTestServices } from '../doubles/createTestServices';
import { dropRequest, stallRequest } from '../doubles/FakeNetwork';
import { advanceSeconds, launchApp, launchAsMember, setOnline } from '../support/app';
import {
  enterText,
  getChallengeCard,
  pressButton,
  requestSignInCode,
  signInWithEmail,
} from '../support/interactions';
import {
  createTestMember,
  createUsername,
  fetchSignInCode,
  listServerRecords,
} from '../support/members';
import { buildPlanInProgress, buildSessionRecord } from '../support/records';

const createEmail = () => `${createUsername()}@example.com`;

describe('with an e-mail code', () => {
  beforeEach(() => launchApp());

  test('accepts an address with capitals and spaces', async () => {
    const { email } = await createTestMember({ sessions: [buildSessionRecord()] });
    await requestSignInCode(` ${email.toUpperCase()} `);
    await enterText('6-digit code', await fetchSignInCode(process.env.TEST_API_URL, email));
    expect(screen.getByLabelText('Streak: 1')).toBeOnTheScreen();
  });

  test('explains an invalid address', async () => {
    await requestSignInCode('name@');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an e-mail address/);
  });

  test('keeps the address when offline', async () => {
    await setOnline(false);
    await requestSignInCode('name@example.com');
    expect(screen.getByRole('alert')).toHaveTextContent(/^You’re offline/);
    expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('name@example.com');
  });

  describe('the code field', () => {
    let code, wrongCode;

    beforeEach(async () => {
      const email = createEmail();
      await requestSignInCode(email);
      code = await fetchSignInCode(process.env.TEST_API_URL, email);
      wrongCode = code === '000000' ? '111111' : '000000';
    });

    test('accepts a code pasted with a space', async () => {
      await enterText('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);
      expect(screen.getByRole('heading', { name: 'What’s your goal?' })).toBeOnTheScreen();
    });

    test('refuses a wrong code', async () => {
      await enterText('6-digit code', wrongCode);
      expect(screen.getByRole('alert')).toHaveTextContent(/^That code is wrong/);
    });

    test('accepts the code pasted after a wrong one', async () => {
      await enterText('6-digit code', wrongCode);
      await enterText('6-digit code', wrongCode + code);
      expect(screen.getByRole('heading', { name: 'What’s your goal?' })).toBeOnTheScreen();
    });
  });
});

describe('with a provider', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    services.platformSignIn.listProviders.mockResolvedValue(['google']);
    services.platformSignIn.getIdentityToken.mockResolvedValue('identity-token');
    await launchApp(services);
  });

  test('offers only the available providers', () => {
    expect(screen.getByRole('button', { name: /^Continue with/ })).toHaveTextContent(/Google/);
  });

  test('signs in when the server accepts the identity token', async () => {
    // The test server trusts no identity provider, so this one response is a stub.
    const { credentials } = await createTestMember();
    services.network.interceptRoute('POST /auth/platform', async () => ({ data: credentials }));
    await pressButton('Continue with Google');
    expect(getChallengeCard()).toBeOnTheScreen();
  });

  test('explains an identity token that the server refuses', async () => {
    await pressButton('Continue with Google');
    expect(screen.getByText(/^That sign-in didn’t work/)).toBeOnTheScreen();
  });

  test('sends nothing when the member cancels', async () => {
    services.platformSignIn.getIdentityToken.mockResolvedValue(null);
    await pressButton('Continue with Google');
    expect(services.network.listRequestBodies('POST /auth/platform')).toEqual([]);
  });
});

describe('on a new phone', () => {
  test('a subscriber has their streak, history and plan progress', async () => {
    const member = await createTestMember({ isSubscriber: true, ...buildPlanInProgress(3) });
    await launchApp();
    await signInWithEmail(member.email);
    expect(screen.getByLabelText('Streak: 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Day 4:/ })).toBeOnTheScreen();
    await pressButton('History');
    expect(screen.getAllByRole('listitem')).toHaveLength(3);
  });

  test('the pulled plan is not replaced, even when the membership arrives first', async () => {
    const { plans } = buildPlanInProgress(0);
    const member = await createTestMember({ isSubscriber: true, plans });
    const { network } = await launchApp();
    network.interceptRoute('GET /sync', dropRequest);
    await signInWithEmail(member.email);
    network.restoreRoute('GET /sync');
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: /^Day 1:/ })).toBeOnTheScreen();
    expect(await listServerRecords(member, 'plan')).toEqual(plans);
  });

  test('the first pull times out after 15 s and offers a retry', async () => {
    const member = await createTestMember();
    const { network } = await launchApp();
    network.interceptRoute('GET /sync', stallRequest);
    await signInWithEmail(member.email);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await advanceSeconds(15);
    expect(screen.getByText(/^That took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('a member with a reminder is asked for the notification permission', async () => {
    const { services } = await launchAsMember({ profile: { reminderTime: '07:30' } });
    expect(services.reminders.promptCount).toBe(1);
  });
});
