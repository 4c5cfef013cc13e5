import { FEATURES } from '@quickfire/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button } from 'components/Button';
import { ConnectionBanner } from 'components/ConnectionBanner';
import { BackButton, HeaderBar } from 'components/headers';
import { IconCircle } from 'components/IconCircle';
import { Column } from 'components/layout';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { EmptyState, QueryFallback } from 'components/states';
import { Text } from 'components/Text';
import { useAccount } from 'context/AccountContext';
import { useChatActions, useMessagePolling, useThreadQuery } from 'hooks/chat';
import { useAccess } from 'hooks/membership';
import { useAction } from 'hooks/useAction';
import { createStyleHook } from 'theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

const POLL_INTERVAL_MS = 5000;

function ChatHeader() {
  return (
    <HeaderBar gap={12}>
      <BackButton />
      <IconCircle icon="ribbon" tone="filled" size={44} />
      <Column isFlexible>
        <Text role="heading" variant="headline" maxScale={1.3}>
          Your trainer
        </Text>
        <Text variant="caption" maxScale={1.3} color="onSurfaceMuted">
          Certified personal trainer
        </Text>
      </Column>
    </HeaderBar>
  );
}

export function ChatScreen({ navigation }) {
  const styles = useStyles();
  const { refreshAccountData } = useAccount();
  const { isContentLocked, requireAccess } = useAccess();
  const threadQuery = useThreadQuery();
  const polling = useMessagePolling({ isEnabled: useIsFocused(), intervalMs: POLL_INTERVAL_MS });
  const actions = useChatActions();
  const [retryMessage] = useAction(actions.retryMessage);
  const thread = threadQuery.data;

  const unreadReplyId = thread?.unreadReplyId;
  const markReplyRead = useEffectEvent(actions.markReplyRead);
  useEffect(() => {
    if (unreadReplyId) markReplyRead(unreadReplyId);
  }, [unreadReplyId]);

  const footer = isContentLocked(FEATURES.trainerChat) ? (
    <Button
      label="Unlock with Plus"
      icon="lock-closed"
      onPress={() => navigation.navigate('Paywall')}
    />
  ) : (
    <Composer onSend={actions.sendMessage} />
  );

  return (
    <Screen background="surface" header={<ChatHeader />} footer={footer}>
      {polling.data?.error && (
        <ConnectionBanner error={polling.data.error} onRetry={refreshAccountData} />
      )}
      <View style={styles.thread}>
        {thread?.messages.length > 0 ? (
          <MessageList
            thread={thread}
            onRetry={(message) => requireAccess(FEATURES.trainerChat, () => retryMessage(message))}
          />
        ) : (
          <ScrollContent>
            {thread && !polling.isPending ? (
              <EmptyState
                icon="chatbubbles-outline"
                title="Ask anything"
                message="Technique, sore spots, what to try next. A trainer reads every message and replies here."
              />
            ) : (
              <QueryFallback query={threadQuery} skeletonHeights={[64, 88, 64]} />
            )}
          </ScrollContent>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  thread: { flex: 1, backgroundColor: colors.screenBackground },
}));
