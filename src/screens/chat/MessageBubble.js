import { View } from 'react-native';
import { Button } from 'components/Button';
import { Icon } from 'components/Icon';
import { Column, Row } from 'components/layout';
import { Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { formatTimeOfDay } from 'format/dates';
import { RADII, createStyleHook } from 'theme';

function MessageStatus({ message: { fromTrainer, state, sentAt }, onRetry }) {
  const { clock, locale } = useServices();
  if (state === 'failed') {
    return (
      <Row gap={6}>
        <Icon name="alert-circle" size={16} color="negativeForeground" />
        <Text variant="captionStrong" color="negativeForeground">
          Failed to send
        </Text>
        <Button
          label="Retry"
          aria-label="Retry sending"
          icon="refresh"
          variant="tonal"
          size="small"
          onPress={onRetry}
        />
      </Row>
    );
  }
  const time = formatTimeOfDay(clock.getLocalTime(Date.parse(sentAt)), locale);
  const sentText = fromTrainer ? time : `${time} · Sent`;
  return (
    <Text variant="caption" color="onSurfaceMuted">
      {state === 'sending' ? 'Sending' : sentText}
    </Text>
  );
}

export function MessageBubble({ message, onRetry }) {
  const styles = useStyles();
  const { fromTrainer, body, state } = message;
  const isFailed = state === 'failed';
  return (
    <Column gap={4} style={fromTrainer ? styles.trainerMessage : styles.memberMessage}>
      <View
        accessible
        aria-label={`${fromTrainer ? 'Trainer' : 'You'}: ${body}`}
        style={[
          styles.bubble,
          fromTrainer ? styles.trainerBubble : styles.memberBubble,
          isFailed && styles.failedBubble,
        ]}
      >
        <Text selectable color={fromTrainer || isFailed ? 'onSurface' : 'onFill'}>
          {body}
        </Text>
      </View>
      <MessageStatus message={message} onRetry={onRetry} />
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  trainerMessage: { alignItems: 'flex-start' },
  memberMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.bubble,
  },
  trainerBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surface, ...shadows.card },
  memberBubble: { borderBottomRightRadius: 6, backgroundColor: colors.primaryFill },
  failedBubble: {
    borderWidth: 1,
    borderColor: colors.negativeForeground,
    backgroundColor: colors.negativeContainer,
  },
}));
