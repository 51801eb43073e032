import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import TimeOverlay from './components/overlay/TimeOverlay';
import StartupGuard from './components/StartupGuard';
import SystemBars from './components/SystemBars';
import ToastHost from './components/ui/ToastHost';
import DisplayProvider from './context/DisplayProvider';
import ServicesProvider from './context/ServicesProvider';
import ThemeProvider from './context/ThemeProvider';
import { createQueryClient } from './hooks/calendarQueries';
import RootNavigator from './screens/RootNavigator';

export default function App({ services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StartupGuard>
                <ThemeProvider>
                  <SystemBars />
                  <ErrorBoundary>
                    <DisplayProvider>
                      <TrueSheetProvider>
                        <RootNavigator />
                      </TrueSheetProvider>
                      <ToastHost />
                      <TimeOverlay />
                    </DisplayProvider>
                  </ErrorBoundary>
                </ThemeProvider>
              </StartupGuard>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesProvider>
  );
}
