import { FEATURES } from '@quickfire/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LockIcon } from 'components/IconCircle';
import { Circle } from 'components/layout';
import { ListRow } from 'components/ListRow';
import { useMessagePolling, useThreadQuery } from 'hooks/chat';
import { useAccess } from 'hooks/membership';

const POLL_INTERVAL_MS = 60000;

export function TrainerRow() {
  const navigation = useNavigation();
  const { isContentLocked, requireAccess } = useAccess();
  const isLocked = isContentLocked(FEATURES.trainerChat);
  useMessagePolling({ isEnabled: useIsFocused() && !isLocked, intervalMs: POLL_INTERVAL_MS });
  const hasUnreadReply = Boolean(useThreadQuery().data?.unreadReplyId) && !isLocked;

  return (
    <ListRow
      icon="chatbubbles"
      label="Ask a trainer"
      value={hasUnreadReply ? 'New reply' : null}
      onPress={() => requireAccess(FEATURES.trainerChat, () => navigation.navigate('Chat'))}
    >
      {isLocked && <LockIcon size={24} />}
      {hasUnreadReply && <Circle size={10} color="secondaryFill" />}
    </ListRow>
  );
}
