import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { PlatformContext, type Platform } from './src/context/platform';
import { SessionContext } from './src/context/session';
import { createTranslator } from './src/i18n';
import { RootStack } from './src/navigation/RootStack';
import { createHttp } from './src/services/http';
import { createSessionHost } from './src/store/sessionHost';

export default function App(platform: Platform): ReactElement {
  const [translator] = useState(createTranslator);
  const [host] = useState(() =>
    createSessionHost(platform.devices, createHttp(platform.config.apiUrl)),
  );

  useEffect(() => {
    const started = host.start();
    // Android can rebuild the app inside a running process; two stores must never share one disk.
    return () => {
      void started.then(host.stop);
    };
  }, [host]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <I18nextProvider i18n={translator}>
          <PlatformContext value={platform}>
            <SessionContext value={host}>
              <RootStack />
            </SessionContext>
          </PlatformContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
