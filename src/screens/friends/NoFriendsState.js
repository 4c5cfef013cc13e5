import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar } from 'components/Avatar';
import { Button } from 'components/Button';
import { Icon } from 'components/Icon';
import { Circle, Column } from 'components/layout';
import { EmptyState } from 'components/states';
import { CompactText } from 'components/Text';
import { usePermission } from 'hooks/usePermission';
import { useUser } from 'hooks/user';
import { RADII, createStyleHook } from 'theme';

function PlaceholderColumn({ height }) {
  const styles = useStyles();
  return (
    <Column isCentered gap={8}>
      <Circle size={48} color="surface" style={styles.placeholderAvatar}>
        <Icon name="add" size={24} color="primaryForeground" />
      </Circle>
      <View style={[styles.step, styles.placeholderStep, { height }]} />
    </Column>
  );
}

function PodiumIllustration() {
  const styles = useStyles();
  const user = useUser();
  return (
    <Circle aria-hidden size={224} color="primaryContainer" style={styles.illustration}>
      <PlaceholderColumn height={76} />
      <Column isCentered gap={6}>
        <Icon name="trophy" size={22} color="secondaryForeground" />
        <Avatar user={user} size={58} />
        <View style={[styles.step, styles.ownStep]}>
          <CompactText variant="display" color="onFill" isCentered>
            1
          </CompactText>
        </View>
      </Column>
      <PlaceholderColumn height={60} />
    </Circle>
  );
}

export function NoFriendsState() {
  const styles = useStyles();
  const navigation = useNavigation();
  const contactsPermission = usePermission('contacts');
  return (
    <EmptyState
      illustration={<PodiumIllustration />}
      title="Better with friends"
      message="Cheer each other on and see who finishes the most workouts each week."
    >
      <Column gap={12} style={styles.actions}>
        <Button
          label="Invite friends"
          icon="share-outline"
          onPress={() => navigation.navigate('Invite')}
        />
        <Button
          label="Add by username"
          icon="at"
          variant="tonal"
          onPress={() => navigation.navigate('AddFriend')}
        />
        {contactsPermission.isAvailable && (
          <Button
            label="Find in contacts"
            icon="people-outline"
            variant="text"
            onPress={() => navigation.navigate('Contacts')}
          />
        )}
      </Column>
    </EmptyState>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, overflow: 'hidden' },
  placeholderAvatar: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryForeground,
  },
  step: {
    width: 64,
    borderTopLeftRadius: RADII.field,
    borderTopRightRadius: RADII.field,
    backgroundColor: colors.primaryFill,
  },
  placeholderStep: { opacity: 0.25 },
  ownStep: { height: 108, paddingTop: 12 },
  actions: { alignSelf: 'stretch' },
}));
