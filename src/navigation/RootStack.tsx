import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { AppState, View } from 'react-native';
import { Provider } from 'react-redux';
import { DialogProvider } from '../context/dialog';
import { useSessionHost, useSessionState } from '../context/session';
import type { Routes } from '../models/routes';
import { refreshEverything, syncNow } from '../store/sync/triggers';
import type { AccountStore } from '../store/types';
import { themedStyles, useTheme } from '../ui';
import { ApprovalScreen } from '../views/ApprovalScreen';
import { CameraScreen } from '../views/CameraScreen';
import { DetailScreen } from '../views/DetailScreen';
import { EditorScreen } from '../views/EditorScreen';
import { NoteScreen } from '../views/NoteScreen';
import { PlansScreen } from '../views/PlansScreen';
import { ReviewScreen } from '../views/ReviewScreen';
import { SettingsScreen } from '../views/SettingsScreen';
import { ShareScreen } from '../views/ShareScreen';
import { SignInScreen } from '../views/SignInScreen';
import { SignScreen } from '../views/SignScreen';
import { TicketListScreen } from '../views/TicketListScreen';
import { UnreadableScreen } from '../views/UnreadableScreen';
import { ticketScreen } from './ticketScreen';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const Note = ticketScreen(NoteScreen, 'draft');
const Review = ticketScreen(ReviewScreen, 'aiDraft');
const Editor = ticketScreen(EditorScreen, 'draft');
const Camera = ticketScreen(CameraScreen, 'draft');
const Approval = ticketScreen(ApprovalScreen, 'approvable');
const Sign = ticketScreen(SignScreen, 'approvable');
const Share = ticketScreen(ShareScreen, 'locked');
const Detail = ticketScreen(DetailScreen, 'locked');

const useStyles = themedStyles(({ gradients }) => ({
  starting: { flex: 1, backgroundColor: gradients.home[0] },
}));

function SignedInStack({ store }: { store: AccountStore }): ReactElement {
  const { colors } = useTheme();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void store.dispatch(refreshEverything());
      // Timers stop in the background, so a change that is waiting for one goes now.
      else if (state === 'background') void store.dispatch(syncNow());
    });
    return () => subscription.remove();
  }, [store]);

  return (
    <Provider store={store}>
      <DialogProvider>
        <NavigationContainer
          documentTitle={{ enabled: false }}
          theme={{
            ...DefaultTheme,
            colors: { ...DefaultTheme.colors, background: colors.page },
          }}
        >
          <Navigator screenOptions={{ headerShown: false }}>
            <Screen name="Tickets" component={TicketListScreen} />
            <Screen name="Note" component={Note} />
            <Screen name="Review" component={Review} />
            <Screen name="Editor" component={Editor} />
            <Screen name="Camera" component={Camera} />
            <Screen name="Approval" component={Approval} />
            {/* iOS would take a signature's strokes for a swipe back. */}
            <Screen
              name="Sign"
              component={Sign}
              options={{ gestureEnabled: false }}
            />
            <Screen name="Share" component={Share} />
            <Screen name="Detail" component={Detail} />
            <Screen name="Plans" component={PlansScreen} />
            <Screen name="Settings" component={SettingsScreen} />
          </Navigator>
        </NavigationContainer>
      </DialogProvider>
    </Provider>
  );
}

export function RootStack(): ReactElement {
  const session = useSessionState();
  const { start } = useSessionHost();
  const styles = useStyles();
  switch (session.status) {
    case 'starting':
      return <View style={styles.starting} />;
    case 'signedOut':
      return <SignInScreen />;
    case 'unreadable':
      return (
        <UnreadableScreen needsUpdate={session.needsUpdate} onRetry={start} />
      );
    case 'signedIn':
      return <SignedInStack store={session.account.store} />;
  }
}
