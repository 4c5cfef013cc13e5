import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { closeDialog } from 'components/dialog';
import { AccountProvider } from 'context/AccountContext';
import { useAuth } from 'context/AuthContext';
import { PlayerProvider } from 'context/PlayerContext';
import { useTheme } from 'theme';
import { MemberNavigator } from './MemberNavigator';
import { SignInNavigator } from './SignInNavigator';

function ThemedContainer(props) {
  const { colors, colorScheme } = useTheme();
  // A dialog belongs to the screen that opened it.
  useEffect(() => () => closeDialog(), []);
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.screenBackground },
  };
  return <NavigationContainer theme={theme} {...props} />;
}

export function RootNavigator({ onReady }) {
  const { account, isRestoring } = useAuth();
  if (isRestoring) return null;
  if (!account) {
    return (
      <ThemedContainer onReady={onReady}>
        <SignInNavigator />
      </ThemedContainer>
    );
  }
  return (
    <AccountProvider key={account.userId} account={account}>
      <PlayerProvider player={account.player}>
        <ThemedContainer onReady={onReady}>
          <MemberNavigator />
        </ThemedContainer>
      </PlayerProvider>
    </AccountProvider>
  );
}
