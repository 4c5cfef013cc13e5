import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { Column } from 'components/layout';
import { Tag } from 'components/Tag';
import { useServices } from 'context/ServicesContext';
import { formatRelativeDate } from 'format/dates';
import { useChatActions } from 'hooks/chat';
import { useAction } from 'hooks/useAction';
import { useCurrentDate } from 'hooks/usePreloadedData';
import { PAGE_MARGIN } from 'theme';
import { MessageBubble } from './MessageBubble';

function listRowsNewestFirst(messages, clock) {
  const dates = messages.map(({ sentAt }) => clock.getLocalDate(Date.parse(sentAt)));
  return messages
    .map((message, index) => ({
      message,
      localDate: dates[index],
      startsDate: dates[index] !== dates[index - 1],
    }))
    .reverse();
}

export function MessageList({ thread: { messages, hasOlderMessages }, onRetry }) {
  const { clock } = useServices();
  const currentDate = useCurrentDate();
  const rows = useMemo(() => listRowsNewestFirst(messages, clock), [messages, clock]);
  // The connection banner already reports a failure, and the button stays as its retry.
  const [loadOlderMessages, isLoading] = useAction(useChatActions().loadOlderMessages, {
    onError: () => {},
  });

  return (
    <FlatList
      inverted
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item: { message, localDate, startsDate } }) => (
        <Column gap={10} style={styles.row}>
          {startsDate && (
            <Tag
              tone="muted"
              label={formatRelativeDate(localDate, currentDate)}
              style={styles.date}
            />
          )}
          <MessageBubble message={message} onRetry={() => onRetry(message)} />
        </Column>
      )}
      onEndReached={() => loadOlderMessages()}
      ListFooterComponent={
        hasOlderMessages ? (
          <Button
            label="Older messages"
            variant="text"
            isBusy={isLoading}
            onPress={loadOlderMessages}
          />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
  row: { paddingVertical: 5 },
  date: { alignSelf: 'center' },
});
