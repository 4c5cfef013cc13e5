import { GOAL_LABELS, LEVEL_LABELS } from '@quickfire/domain';
import Constants from 'expo-constants';
import { SectionHeader, TabHeader } from 'components/headers';
import { InstructorPortrait } from 'components/InstructorPortrait';
import { ListCard } from 'components/ListCard';
import { ListRow } from 'components/ListRow';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Text } from 'components/Text';
import { useProfile } from 'hooks/profile';
import { useInstructor } from 'hooks/useInstructor';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { IdentityCard } from './IdentityCard';
import { MembershipSection } from './MembershipSection';
import { TrainerRow } from './TrainerRow';

export function ProfileScreen({ navigation }) {
  const { goal, level, weightKg } = useProfile();
  const { instructor } = useInstructor();
  return (
    <Screen header={<TabHeader title="Profile" />}>
      <ScrollContent>
        <IdentityCard />
        <ListCard>
          <TrainerRow />
          <ListRow
            icon="stats-chart"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <ListRow
            icon="trophy"
            label="Achievements"
            onPress={() => navigation.navigate('Achievements')}
          />
        </ListCard>
        <SectionHeader title="Training" />
        <ListCard>
          <ListRow
            icon="flag"
            label="Goal"
            value={GOAL_LABELS[goal]}
            onPress={() => navigation.navigate('Goal')}
          />
          <ListRow
            icon="speedometer"
            label="Level"
            value={LEVEL_LABELS[level]}
            onPress={() => navigation.navigate('Level')}
          />
          <ListRow
            icon="scale"
            label="Weight"
            value={weightKg ? `${weightKg} kg` : 'Not set'}
            onPress={() => navigation.navigate('Weight')}
          />
          <ListRow
            icon="megaphone"
            label="Instructor"
            value={instructor.name}
            onPress={() => navigation.navigate('Instructor')}
          >
            <InstructorPortrait instructor={instructor} size={28} />
          </ListRow>
        </ListCard>
        <DeviceSection />
        <MembershipSection />
        <AccountSection />
        <Text variant="caption" color="onSurfaceMuted" isCentered>
          Quickfire {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
