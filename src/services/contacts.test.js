import { Contact, getPermissionsAsync } from 'expo-contacts';
import { createContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { EMAILS: 'emails', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
}));

const page = { offset: 500, limit: 500 };
const contacts = createContacts();

test('reads only the e-mail and phone fields of the requested page', async () => {
  Contact.getAllDetails.mockResolvedValue([]);
  await contacts.readPage(page);
  expect(Contact.getAllDetails).toHaveBeenCalledWith(['emails', 'phones'], page);
});

test('omits addresses and numbers that have no value', async () => {
  Contact.getAllDetails.mockResolvedValue([
    {
      emails: [{ address: 'sam@example.com' }, { label: 'work' }],
      phones: [{ number: '07400 123456' }, { number: null }],
    },
  ]);
  expect(await contacts.readPage(page)).toEqual([
    { emails: ['sam@example.com'], phoneNumbers: ['07400 123456'] },
  ]);
});

test('keeps an entry for a contact with no details', async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', emails: null }]);
  expect(await contacts.readPage(page)).toEqual([{ emails: [], phoneNumbers: [] }]);
});

test.each([
  ['limited', true],
  ['all', false],
  [undefined, false],
])('isAccessLimited with accessPrivileges %s is %s', async (accessPrivileges, expected) => {
  getPermissionsAsync.mockResolvedValue({ status: 'granted', accessPrivileges });
  expect(await contacts.isAccessLimited()).toBe(expected);
});
