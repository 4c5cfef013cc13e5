import { useState } from 'react';
import { Button } from 'components/Button';
import { Column, Row } from 'components/layout';
import { Notice } from 'components/Notice';
import { Skeleton } from 'components/Skeleton';
import { Text } from 'components/Text';
import { showToast } from 'components/toast';
import { getErrorMessage } from 'format/errors';
import { PURCHASE_MESSAGES } from 'format/purchases';
import { formatCount } from 'format/quantities';
import { useOfferQuery, usePurchaseActions } from 'hooks/membership';
import { useAction } from 'hooks/useAction';
import { useCloseScreen } from 'hooks/useCloseScreen';
import { RADII, createStyleHook } from 'theme';

function OfferCard({ query }) {
  const styles = useStyles();
  if (query.isPending) return <Skeleton heights={[74, 56]} />;
  if (query.isError) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title="We can’t reach the store"
        message="Check your connection to see the price."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  if (query.data === null) {
    return (
      <Notice
        title="Plus isn’t on sale yet"
        message="The daily challenge, the free workouts and your own workouts are yours to keep."
      />
    );
  }
  const { trialDays, price, period } = query.data;
  return (
    <Row accessible style={styles.offer}>
      <Column isFlexible>
        <Text variant="headline">
          {trialDays ? `${formatCount(trialDays, 'day')} free` : 'Quickfire Plus'}
        </Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {trialDays ? 'Nothing to pay today' : 'Starts today'}
        </Text>
      </Column>
      <Column style={styles.price}>
        <Text variant="title" color="primaryForeground">
          {price}
        </Text>
        <Text variant="caption" color="onSurfaceMuted" maxScale={1.3}>
          a {period}
          {trialDays ? ' after that' : ''}
        </Text>
      </Column>
    </Row>
  );
}

export function OfferPanel() {
  const offerQuery = useOfferQuery();
  const offer = offerQuery.data;
  const { purchaseOffer, restorePurchases } = usePurchaseActions();
  const closeScreen = useCloseScreen();
  const [notice, setNotice] = useState(null);

  const [runBillingAction, isBusy] = useAction(
    async (billingAction) => {
      setNotice(null);
      const status = await billingAction();
      if (status === 'purchased') {
        showToast(PURCHASE_MESSAGES.purchased);
        closeScreen();
      } else {
        setNotice({
          message: PURCHASE_MESSAGES[status],
          tone: status === 'failed' ? 'negative' : 'muted',
        });
      }
    },
    { onError: (error) => setNotice({ message: getErrorMessage(error), tone: 'negative' }) },
  );

  return (
    <>
      <OfferCard query={offerQuery} />
      {notice && <Notice isAlert {...notice} />}
      <Column gap={4}>
        {offer && (
          <Button
            label="Subscribe"
            isBusy={isBusy}
            onPress={() => runBillingAction(() => purchaseOffer(offer))}
          />
        )}
        <Button
          label="Restore purchases"
          variant="text"
          onPress={() => runBillingAction(restorePurchases)}
        />
        {offer && (
          <Text variant="caption" color="onSurfaceMuted" isCentered>
            Renews automatically each {offer.period}. Cancel any time in your store account.
          </Text>
        )}
      </Column>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  offer: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryContainer,
  },
  price: { alignItems: 'flex-end' },
}));
