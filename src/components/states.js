import { getErrorMessage } from 'format/errors';
import { createStyleHook } from 'theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Circle, Column } from './layout';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** A centred message that fills its parent. `illustration` replaces `icon`; `children` are actions. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const styles = useStyles();
  return (
    <Column gap={8} isCentered style={styles.state}>
      {illustration ?? (
        <Circle size={160} color="surfaceMuted">
          <Circle size={112} color="surface" style={styles.iconDisc}>
            <Icon name={icon} size={56} color="primaryForeground" />
          </Circle>
        </Circle>
      )}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="onSurfaceMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

export function ErrorState({
  error,
  offlineMessage = 'Check your connection and try again.',
  onRetry,
}) {
  const styles = useStyles();
  const content =
    error.code === 'offline'
      ? { icon: 'cloud-offline-outline', title: 'You’re offline', message: offlineMessage }
      : {
          icon: 'alert-circle-outline',
          title: 'That didn’t load',
          message: getErrorMessage(error),
        };
  return (
    <EmptyState {...content}>
      <Button label="Retry" icon="refresh" onPress={onRetry} style={styles.retry} />
    </EmptyState>
  );
}

/** The loading or error state of a TanStack `query` that has no data. */
export function QueryFallback({ query, skeletonHeights, offlineMessage }) {
  if (!query.error) return <Skeleton heights={skeletonHeights} />;
  return <ErrorState error={query.error} offlineMessage={offlineMessage} onRetry={query.refetch} />;
}

const useStyles = createStyleHook(({ shadows }) => ({
  state: { flexGrow: 1, paddingHorizontal: 8, paddingVertical: 16 },
  iconDisc: shadows.card,
  title: { marginTop: 16 },
  message: { alignSelf: 'stretch', marginBottom: 16 },
  retry: { minWidth: 180 },
}));
