import { PLAN_DAY_COUNT } from '@quickfire/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Gradient } from 'components/Gradient';
import { Column } from 'components/layout';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { formatCount } from 'format/quantities';
import { useOfferQuery } from 'hooks/membership';
import { usePlan } from 'hooks/plan';
import { useProfile } from 'hooks/profile';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { RADII, createStyleHook } from 'theme';

const GOAL_PHRASES = {
  fit: 'Built for stamina.',
  weight: 'Built to burn.',
  strength: 'Built for strength.',
};
const ILLUSTRATED_DONE_COUNT = 9;

function getUpsellText({ plan, offer, goal }) {
  if (plan?.nextDay) {
    return {
      title: 'Your plan is waiting',
      message: `Pick up at day ${plan.nextDay.dayIndex} with Plus.`,
    };
  }
  if (offer === null) {
    return {
      title: `${PLAN_DAY_COUNT}-day plans`,
      message: 'Part of Plus, which isn’t on sale yet.',
    };
  }
  return {
    title: `Get your ${PLAN_DAY_COUNT}-day plan`,
    message: `${GOAL_PHRASES[goal]} Adapts to you.`,
  };
}

export function UpsellCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const plan = usePlan();
  const { data: offer } = useOfferQuery();
  const { title, message } = getUpsellText({ plan, offer, goal: useProfile().goal });
  const doneCount = plan?.doneCount ?? ILLUSTRATED_DONE_COUNT;

  return (
    <Touchable onPress={() => navigation.navigate('Paywall')}>
      <Gradient name="premium" style={styles.card}>
        <Column isFlexible>
          <Tag
            icon="sparkles"
            label={
              offer?.trialDays ? `${formatCount(offer.trialDays, 'day')} free` : 'Quickfire Plus'
            }
            style={styles.tag}
          />
          <Text variant="headline" color="onFill">
            {title}
          </Text>
          <Text variant="bodySmall" color="onFillMuted">
            {message}
          </Text>
        </Column>
        {!isNarrow && (
          <View style={styles.grid}>
            {Array.from({ length: PLAN_DAY_COUNT }, (_, index) => (
              <View key={index} style={[styles.day, index < doneCount && styles.doneDay]} />
            ))}
          </View>
        )}
      </Gradient>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 20,
    borderRadius: RADII.card,
  },
  tag: { alignSelf: 'flex-start', marginBottom: 10 },
  grid: { width: 92, flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  day: { width: 12, height: 12, borderRadius: 4, backgroundColor: colors.overlayLight },
  doneDay: { backgroundColor: colors.premiumFill },
}));
