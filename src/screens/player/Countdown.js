import { Text } from 'components/Text';
import { formatCount } from 'format/quantities';

export function Countdown({ remainingSec, ...props }) {
  return (
    <Text
      role="timer"
      aria-label={`${formatCount(remainingSec, 'second')} left`}
      color="onFill"
      isCentered
      {...props}
    >
      {remainingSec}
    </Text>
  );
}
