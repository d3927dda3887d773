import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "@/components/feedback/ErrorBoundary";
import { showErrorToast } from "@/components/feedback/toasts";
import { TodayProvider } from "@/hooks/useToday";
import { Navigation } from "@/navigation/Navigation";
import { useFlags } from "@/queries/flags";
import { useGoalHistory } from "@/queries/goals";
import { openSession, type Session } from "@/queries/openSession";
import { StoreContext } from "@/queries/StoreContext";
import { RecoveryScreen } from "@/screens/Recovery/RecoveryScreen";
import type { Services } from "@/services/services";
import { ServicesContext, useServices } from "@/services/ServicesContext";
import { FONT_ASSETS } from "@/theme/fonts";
import { ThemeProvider } from "@/theme/ThemeContext";

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider choice="system">
              <Startup />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

/** Keeps the splash screen up until the fonts and the user database are ready. */
function Startup() {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ session: Session } | { error: unknown } | null>(null);

  useEffect(() => {
    openSession(services, showErrorToast).then(
      (session) => setResult({ session }),
      (error: unknown) => setResult({ error }),
    );
  }, [services, attemptCount]);

  const isReady = result !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  if ("error" in result) {
    return (
      <RecoveryScreen
        cause="database"
        error={result.error}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    );
  }
  return (
    <StoreContext value={result.session.store}>
      <QueryClientProvider client={result.session.queryClient}>
        <Diary />
      </QueryClientProvider>
    </StoreContext>
  );
}

function Diary() {
  // Keeps the goals current during onboarding too, so that Today opens with the saved ones.
  useGoalHistory();
  const { setNativeTheme } = useServices();
  const { theme } = useFlags();
  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  return (
    <ThemeProvider choice={theme}>
      <ErrorBoundary
        renderFallback={(error, retry) => (
          <RecoveryScreen cause="crash" error={error} onRetry={retry} />
        )}
      >
        <TodayProvider>
          <Navigation />
        </TodayProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
