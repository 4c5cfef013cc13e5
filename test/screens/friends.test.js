import { MAX_DAILY_MATCH_HASH_COUNT, MAX_MATCH_BATCH_SIZE } from '@quickfire/domain';
import { screen } from '@testing-library/react-native';
import { computeSha256 } from '../doubles/createTestServices';
import { dropRequest } from '../doubles/FakeNetwork';
import { launchAsMember } from '../support/app';
import { completeChallenge, enterText, openTab, pressButton } from '../support/interactions';
import { createFriendship, createTestMember, requestFriendship } from '../support/members';
import { buildSessionRecord } from '../support/records';

let member;
let friend;
let services;

beforeEach(async () => {
  friend = await createTestMember();
  ({ member, services } = await launchAsMember());
});

test('the empty state shares an invite with the username', async () => {
  await openTab('Friends');
  await pressButton('Invite friends');
  expect(screen.getByText(`@${member.username}`)).toBeOnTheScreen();
  await pressButton('Share invite');
  expect(services.sharing.shareView).toHaveBeenCalledTimes(1);
});

describe('the leaderboard', () => {
  beforeEach(() => createFriendship(member, friend));

  test('counts a session of the member that has not synced yet', async () => {
    services.network.interceptRoute('POST /sync', dropRequest);
    await completeChallenge();
    await pressButton('Done');
    await openTab('Friends');
    expect(screen.getByLabelText('Rank 1, You, 1 workout')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Rank 2, ${friend.username}, 0 workouts`)).toBeOnTheScreen();
  });

  test('gives tied members the same rank', async () => {
    await createFriendship(member, await createTestMember({ sessions: [buildSessionRecord()] }));
    await openTab('Friends');
    expect(screen.getByLabelText('Rank 2, You, 0 workouts')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Rank 2, ${friend.username}, 0 workouts`)).toBeOnTheScreen();
  });

  test('says "You’re offline", and loads on retry', async () => {
    services.network.interceptRoute('GET /leaderboard', dropRequest);
    await openTab('Friends');
    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
    services.network.restoreRoute('GET /leaderboard');
    await pressButton('Retry');
    expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  });

  test('returns to the empty state when the only friend is removed', async () => {
    await openTab('Friends');
    await pressButton(friend.username);
    await pressButton('Remove friend');
    expect(screen.getByRole('heading', { name: 'Better with friends' })).toBeOnTheScreen();
  });
});

describe('a friend request', () => {
  test('reaches a username typed with "@" and capitals', async () => {
    await openTab('Friends');
    await pressButton('Add by username');
    await enterText('Friend’s username', ` @${friend.username.toUpperCase()}`);
    await pressButton('Send request');
    expect(screen.getByLabelText(`Cancel request to ${friend.username}`)).toBeOnTheScreen();
  });

  test('disappears on both sides when it is cancelled', async () => {
    await requestFriendship(member, friend);
    await openTab('Friends');
    await pressButton(`Cancel request to ${friend.username}`);
    expect(screen.queryByText(friend.username)).toBeNull();
    expect(await friend.sendRequest('GET', '/friends/requests')).toMatchObject({ incoming: [] });
  });

  test('cannot be repeated once it is declined', async () => {
    await requestFriendship(friend, member);
    await openTab('Friends');
    await pressButton(`Decline ${friend.username}`);
    await pressButton('Decline request');
    expect(screen.queryByText(friend.username)).toBeNull();
    await expect(requestFriendship(friend, member)).rejects.toThrow('request_declined');
  });
});

describe('the contacts match', () => {
  async function searchContacts() {
    services.contacts.entries = [{ emails: [friend.email], phoneNumbers: [] }];
    await openTab('Friends');
    await pressButton('Find in contacts');
    await pressButton('Search my contacts');
  }

  test('offers to add a member who is in the contacts', async () => {
    await searchContacts();
    await pressButton(`Add ${friend.username}`);
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  test('hides when the permission is denied', async () => {
    services.contacts.promptResult = 'denied';
    await searchContacts();
    expect(screen.getByRole('heading', { name: 'Better with friends' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Find in contacts' })).toBeNull();
    expect(services.contacts.readPage).not.toHaveBeenCalled();
  });

  test('names the daily limit once it is used up', async () => {
    const hashes = Array(MAX_MATCH_BATCH_SIZE).fill(computeSha256('nobody@example.com'));
    for (let hashCount = 0; hashCount < MAX_DAILY_MATCH_HASH_COUNT; hashCount += hashes.length) {
      await member.sendRequest('POST', '/friends/match', { hashes });
    }
    await searchContacts();
    expect(
      screen.getByText('We can check up to 20,000 numbers and addresses a day.'),
    ).toBeOnTheScreen();
  });
});
