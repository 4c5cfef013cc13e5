import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { SectionHeader } from 'components/headers';
import { ListCard } from 'components/ListCard';
import { ListRow } from 'components/ListRow';
import { showToast } from 'components/toast';
import { PURCHASE_MESSAGES } from 'format/purchases';
import { useMembershipExpiryText, usePurchaseActions } from 'hooks/membership';
import { useAction } from 'hooks/useAction';

export function MembershipSection() {
  const navigation = useNavigation();
  const expiryText = useMembershipExpiryText();
  const purchaseActions = usePurchaseActions();
  const [restorePurchases, isRestoring] = useAction(async () => {
    const status = await purchaseActions.restorePurchases();
    showToast(PURCHASE_MESSAGES[status], status === 'purchased' ? 'success' : 'info');
  });

  return (
    <>
      <SectionHeader title="Membership" />
      <ListCard>
        <ListRow
          icon="sparkles"
          label="Quickfire Plus"
          value={expiryText ?? 'Not active'}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon="refresh"
          label="Restore purchases"
          hasChevron={false}
          onPress={restorePurchases}
        >
          {isRestoring && <ActivityIndicator />}
        </ListRow>
      </ListCard>
    </>
  );
}
