import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { getPermissionStatus } from './support/permissionStatus';

function extractAddresses({ emails, phones }) {
  return {
    emails: (emails ?? []).map(({ address }) => address).filter(Boolean),
    phoneNumbers: (phones ?? []).map(({ number }) => number).filter(Boolean),
  };
}

export function createContacts() {
  return {
    getPermission: async () => getPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => getPermissionStatus(await requestPermissionsAsync()),

    /** Resolves to one entry per contact, so a page shorter than `limit` is the last. */
    async readPage({ offset, limit }) {
      const fields = [ContactField.EMAILS, ContactField.PHONES];
      const contacts = await Contact.getAllDetails(fields, { offset, limit });
      return contacts.map(extractAddresses);
    },

    isAccessLimited: async () => (await getPermissionsAsync()).accessPrivileges === 'limited',

    /** Lets the member share more contacts. Available only while access is limited (iOS 18). */
    async presentAccessPicker() {
      await Contact.presentAccessPicker();
    },
  };
}
