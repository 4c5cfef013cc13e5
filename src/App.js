import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from 'components/dialog';
import { ICON_FONT_ASSETS } from 'components/Icon';
import { ToastHost } from 'components/toast';
import { AuthProvider } from 'context/AuthContext';
import { ServicesContext } from 'context/ServicesContext';
import { RootNavigator } from 'navigation/RootNavigator';
import { CrashScreen } from 'screens/crash/CrashScreen';
import { ThemeProvider } from 'theme';
import { FONT_ASSETS } from 'theme/typography';

SplashScreen.preventAutoHideAsync();

export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashScreen} onError={() => SplashScreen.hide()}>
              <AuthProvider>
                <DialogHost>
                  <RootNavigator onReady={() => SplashScreen.hide()} />
                </DialogHost>
                <ToastHost />
              </AuthProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
