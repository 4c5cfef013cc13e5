import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Avatar } from 'components/Avatar';
import { Card } from 'components/Card';
import { IconButton } from 'components/IconButton';
import { IconCircle } from 'components/IconCircle';
import { Circle, Column, Row } from 'components/layout';
import { Divider } from 'components/ListCard';
import { Notice } from 'components/Notice';
import { Statistics } from 'components/Statistics';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { getErrorMessage } from 'format/errors';
import { pluralizeNoun } from 'format/quantities';
import { useMembership } from 'hooks/membership';
import { useAchievements, useProgress, useStreak } from 'hooks/progress';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { useUser } from 'hooks/user';
import { createStyleHook, useTheme } from 'theme';
import { useAvatarUpload } from './useAvatarUpload';

function LifetimeStatistics() {
  const { completedCount } = useProgress();
  const { best } = useStreak();
  const earnedCount = useAchievements().filter(({ earningSession }) => earningSession).length;
  return (
    <Statistics
      items={[
        { label: pluralizeNoun(completedCount, 'Workout'), value: completedCount },
        { label: 'Best streak', value: best },
        { label: pluralizeNoun(earnedCount, 'Achievement'), value: earnedCount },
      ]}
    />
  );
}

export function IdentityCard() {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const user = useUser();
  const { isSubscriber } = useMembership();
  const { changeAvatar, retryUpload, isUploading, uploadError } = useAvatarUpload();
  const avatarSize = isNarrow ? 56 : 76;

  return (
    <Card>
      <Row>
        <Touchable aria-label="Change profile photo" disabled={isUploading} onPress={changeAvatar}>
          <Avatar user={user} size={avatarSize} />
          {isUploading && (
            <Circle size={avatarSize} color="scrim" style={StyleSheet.absoluteFill}>
              <ActivityIndicator color={colors.onFill} />
            </Circle>
          )}
          <IconCircle icon="camera" tone="filled" size={28} style={styles.camera} />
        </Touchable>
        <Column isFlexible>
          <Text variant={isNarrow ? 'button' : 'titleSmall'} maxScale={1.5}>
            {user.username}
          </Text>
          {user.email && (
            <Text variant="caption" maxScale={1.5} color="onSurfaceMuted">
              {user.email}
            </Text>
          )}
          {isSubscriber ? (
            <Tag icon="sparkles" label="Plus member" style={styles.tag} />
          ) : (
            <Tag tone="muted" label="Free member" style={styles.tag} />
          )}
        </Column>
        <IconButton
          label="Change username"
          icon="pencil"
          tone="primary"
          onPress={() => navigation.navigate('Username')}
        />
      </Row>
      {uploadError && (
        <Notice
          isAlert
          title="Your photo wasn’t changed"
          message={getErrorMessage(uploadError)}
          action={{ label: 'Retry', onPress: retryUpload }}
        />
      )}
      <Divider inset={-16} style={styles.divider} />
      <LifetimeStatistics />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  camera: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  tag: { alignSelf: 'flex-start', marginTop: 6 },
  divider: { marginRight: -16, marginTop: 4 },
}));
