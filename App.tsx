import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import FlashMessageHost from './src/components/feedback/FlashMessageHost';
import { ConfirmationProvider } from './src/context/ConfirmationContext';
import { ServicesContext } from './src/context/ServicesContext';
import ErrorBoundary from './src/crash/ErrorBoundary';
import './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import StoreProvider from './src/store/StoreProvider';

type Props = { services: Services };

const App = ({ services }: Props) => (
  <ServicesContext value={services}>
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary crashReporter={services.crashReporter}>
          <StoreProvider>
            <ConfirmationProvider>
              <RootNavigator />
            </ConfirmationProvider>
          </StoreProvider>
        </ErrorBoundary>
        <FlashMessageHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </ServicesContext>
);

export default App;
