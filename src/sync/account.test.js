import { createTestMember } from '../../test/support/members';
import { openPhone } from '../../test/support/openPhone';
import { applyPurchase, syncAccount } from './account';

const getCachedEntitlement = ({ storage }) => storage.deviceValues.getValue('entitlement');
const syncPhoneAccount = (phone) => syncAccount({ ...phone, billing: phone.services.billing });

test('syncAccount sends a purchase that only Billing knows', async () => {
  const phone = await openPhone(await createTestMember());
  await phone.services.billing.purchase('plus.monthly');
  await syncPhoneAccount(phone);
  expect(await getCachedEntitlement(phone)).toMatchObject({ active: true, inTrial: true });
});

test('syncAccount caches the entitlement of the server when Billing is unreachable', async () => {
  const phone = await openPhone(await createTestMember({ isSubscriber: true }));
  jest.spyOn(phone.services.billing, 'getEntitlement').mockRejectedValue(new Error('No store'));
  await syncPhoneAccount(phone);
  expect(await getCachedEntitlement(phone)).toMatchObject({ active: true });
});

test('syncAccount grants nothing for a purchaseToken that the server rejects', async () => {
  const phone = await openPhone(await createTestMember());
  jest
    .spyOn(phone.services.billing, 'getEntitlement')
    .mockResolvedValue({ active: true, purchaseToken: 'invalid' });
  await syncPhoneAccount(phone);
  expect(await getCachedEntitlement(phone)).toMatchObject({ active: false });
});

test('applyPurchase caches nothing for a purchaseToken that the server rejects', async () => {
  const phone = await openPhone(await createTestMember());
  const purchase = { entitlement: { active: true }, purchaseToken: 'invalid' };
  await expect(applyPurchase(phone, purchase)).rejects.toMatchObject({ code: 'purchase_rejected' });
  expect(await getCachedEntitlement(phone)).toBeNull();
});

describe('with Billing unreachable after a purchase that missed the server', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPhone(await createTestMember());
    const { billing, network } = phone.services;
    network.setOnline(false);
    await applyPurchase(phone, await billing.purchase('plus.monthly'));
    network.setOnline(true);
    jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('No store'));
  });

  test('syncAccount keeps the entitlement', async () => {
    await syncPhoneAccount(phone);
    expect(await getCachedEntitlement(phone)).toMatchObject({ active: true });
  });

  test('syncAccount sends the purchaseToken once', async () => {
    await syncPhoneAccount(phone);
    await syncPhoneAccount(phone);
    expect(phone.services.network.listRequestBodies('PUT /me/entitlement')).toHaveLength(1);
  });
});
