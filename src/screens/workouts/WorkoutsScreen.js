import { sortLibraryWorkouts } from '@quickfire/domain';
import { View } from 'react-native';
import { LIBRARY_WORKOUTS } from 'catalog/workouts';
import { Card } from 'components/Card';
import { SectionHeader, TabHeader } from 'components/headers';
import { Chevron } from 'components/Icon';
import { IconButton } from 'components/IconButton';
import { IconCircle } from 'components/IconCircle';
import { Column } from 'components/layout';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Text } from 'components/Text';
import { TextLink } from 'components/TextLink';
import { useMembership } from 'hooks/membership';
import { useProfile } from 'hooks/profile';
import { useCustomWorkouts } from 'hooks/workouts';
import { createStyleHook } from 'theme';
import { CustomWorkoutRow } from './CustomWorkoutRow';
import { LibraryCard } from './LibraryCard';

const GRID_GAP = 12;

export function WorkoutsScreen({ navigation }) {
  const styles = useStyles();
  const customWorkouts = useCustomWorkouts();
  const { goal, level } = useProfile();
  const { isSubscriber } = useMembership();
  const openBuilder = () => navigation.navigate('Builder', {});

  const header = (
    <TabHeader title="Workouts">
      <IconButton label="New workout" icon="add" tone="primary" onPress={openBuilder} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ScrollContent>
        <SectionHeader title="My workouts" />
        {customWorkouts.map((workout) => (
          <CustomWorkoutRow key={workout.id} workout={workout} />
        ))}
        {customWorkouts.length === 0 && (
          <Card isRow onPress={openBuilder} style={styles.emptyCard}>
            <IconCircle icon="add" tone="filled" size={48} />
            <Column isFlexible>
              <Text variant="bodyStrong">Build your first workout</Text>
              <Text variant="bodySmall" color="onSurfaceMuted">
                Your exercises, your pace
              </Text>
            </Column>
            <Chevron />
          </Card>
        )}
        <SectionHeader title="Library">
          {!isSubscriber && (
            <TextLink label="Unlock all" onPress={() => navigation.navigate('Paywall')} />
          )}
        </SectionHeader>
        <View style={styles.grid}>
          {sortLibraryWorkouts(LIBRARY_WORKOUTS, { goal, level, isSubscriber }).map((workout) => (
            <View key={workout.id} style={styles.cell}>
              <LibraryCard workout={workout} />
            </View>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  emptyCard: {
    minHeight: 88,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryForeground,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GRID_GAP / 2 },
  cell: { width: '50%', padding: GRID_GAP / 2 },
}));
