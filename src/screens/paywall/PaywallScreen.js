import { PLAN_DAY_COUNT } from '@quickfire/domain';
import { StyleSheet } from 'react-native';
import { EXERCISES } from 'catalog/exercises';
import { HeroScrollContent } from 'components/HeroScrollContent';
import { IconCircle } from 'components/IconCircle';
import { Column, Row } from 'components/layout';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { useMembership, useMembershipExpiryText } from 'hooks/membership';
import { WIDE_PAGE_MARGIN } from 'theme';
import { OfferPanel } from './OfferPanel';
import { PaywallHero } from './PaywallHero';

const BENEFITS = [
  {
    icon: 'calendar',
    title: `A ${PLAN_DAY_COUNT}-day plan that adapts`,
    detail: 'Harder or easier as you rate it',
  },
  {
    icon: 'fitness',
    title: `Every workout, ${EXERCISES.length} exercises`,
    detail: 'Use any of them in your own workouts',
  },
  { icon: 'megaphone', title: 'All six instructors', detail: 'From calm coach to robot' },
  {
    icon: 'chatbubbles',
    title: 'A certified personal trainer',
    detail: 'Ask anything, right in the app',
  },
];

export function PaywallScreen() {
  const { isSubscriber, entitlement } = useMembership();
  const expiryText = useMembershipExpiryText();
  return (
    <Screen hasHero background="surface">
      <HeroScrollContent
        gradient="premium"
        margin={WIDE_PAGE_MARGIN}
        hero={<PaywallHero title={isSubscriber ? 'It’s all yours' : 'Go further, every day'} />}
      >
        <Column gap={18} style={styles.benefits}>
          {BENEFITS.map(({ icon, title, detail }) => (
            <Row key={icon} accessible gap={14}>
              <IconCircle icon={icon} size={44} />
              <Column isFlexible>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="bodySmall" color="onSurfaceMuted">
                  {detail}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
        {isSubscriber ? (
          <Notice
            tone="positive"
            icon="checkmark-circle"
            title={entitlement.inTrial ? `Free trial · ${expiryText}` : expiryText}
            message="If you subscribed through a store, you can manage or cancel it in your store account."
          />
        ) : (
          <OfferPanel />
        )}
      </HeroScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ benefits: { marginVertical: 8 } });
