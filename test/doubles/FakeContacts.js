import { FakePermission } from './FakePermission';

export class FakeContacts extends FakePermission {
  /** Each is `{ emails, phoneNumbers }`. */
  entries = [];
  isAccessLimited = jest.fn(async () => false);
  presentAccessPicker = jest.fn(async () => {});
  readPage = jest.fn(async ({ offset, limit }) => this.entries.slice(offset, offset + limit));
}
