import { isLocked } from '@quickfire/domain';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from 'context/AccountContext';
import { useServices } from 'context/ServicesContext';
import { formatShortDate } from 'format/dates';
import { applyPurchase } from 'sync/account';
import { useCurrentDate, usePreloadedData } from './usePreloadedData';

/** Returns `{ entitlement, isSubscriber }`, and renders again when the entitlement expires. */
export function useMembership() {
  return usePreloadedData('membership');
}

/** Returns 'Active until 4 Feb', or null for a free member. */
export function useMembershipExpiryText() {
  const { clock } = useServices();
  const currentDate = useCurrentDate();
  const { isSubscriber, entitlement } = useMembership();
  if (!isSubscriber) return null;
  const expiryDate = clock.getLocalDate(Date.parse(entitlement.expiresAt));
  return `Active until ${formatShortDate(expiryDate, currentDate)}`;
}

export function useAccess() {
  const membership = useMembership();
  const navigation = useNavigation();
  const isContentLocked = (content) => isLocked(content, membership);
  return {
    isContentLocked,
    /** Calls `onUnlocked`, or opens the Paywall if `content` is locked. */
    requireAccess: (content, onUnlocked) =>
      isContentLocked(content) ? navigation.navigate('Paywall') : onUnlocked(),
  };
}

/** The query's `data` is null when there is no offer. */
export function useOfferQuery() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['system', 'offer'], queryFn: () => billing.getOffer() });
}

/** Both actions resolve with Billing's `status`. */
export function usePurchaseActions() {
  const { billing } = useServices();
  const account = useAccount();

  async function applyBillingResult(result) {
    if (result.status === 'purchased') {
      await applyPurchase(account, result);
      await account.invalidateQueries('device', 'membership');
      account.schedulers.account.requestRun();
    }
    return result.status;
  }

  return {
    purchaseOffer: async ({ productId }) => applyBillingResult(await billing.purchase(productId)),
    async restorePurchases() {
      const status = await applyBillingResult(await billing.restore());
      if (status !== 'none') return status;
      // The server may know of an operator's grant, or of a purchase in the other store.
      const { error } = await account.schedulers.account.requestRun();
      if (error) throw error;
      const { isSubscriber } = await account.queryClient.fetchQuery(account.queries.membership);
      return isSubscriber ? 'purchased' : 'none';
    },
  };
}
