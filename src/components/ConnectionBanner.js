import { useAnnouncement } from 'hooks/useAnnouncement';
import { PAGE_MARGIN, TOUCH_TARGET_SIZE, createStyleHook } from 'theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Says that the content on screen could not be refreshed because of `error`. */
export function ConnectionBanner({ error, onRetry }) {
  const styles = useStyles();
  const message = error.code === 'offline' ? 'You’re offline' : 'Can’t reach Quickfire';
  useAnnouncement(message);
  return (
    <Row gap={8} style={styles.banner}>
      <Icon name="cloud-offline" size={18} color="secondaryForeground" />
      <Text variant="label" color="secondaryForeground" maxScale={1.5} style={styles.message}>
        {message}
      </Text>
      <Touchable onPress={onRetry} style={styles.retry}>
        <Text variant="label" color="secondaryForeground" maxScale={1.5}>
          Retry
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: { paddingLeft: PAGE_MARGIN, backgroundColor: colors.secondaryContainer },
  message: { flex: 1 },
  retry: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
}));
