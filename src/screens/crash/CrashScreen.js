import { View } from 'react-native';
import { Button } from 'components/Button';
import { ScrollContent } from 'components/ScrollContent';
import { EmptyState } from 'components/states';
import { useTheme } from 'theme';

export function CrashScreen({ resetErrorBoundary }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.screenBackground }}>
      <ScrollContent>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          message="Your saved workouts are still on this phone."
        >
          <Button label="Restart Quickfire" icon="refresh" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollContent>
    </View>
  );
}
