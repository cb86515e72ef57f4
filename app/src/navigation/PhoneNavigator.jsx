import { NavigationContainer } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useRuntime, useSession } from '../data/runtimeHooks.js';
import { ConsentScreen } from '../screens/participant/ConsentScreen.jsx';
import { RideStatusScreen } from '../screens/participant/RideStatusScreen.jsx';
import { DispatchInboxScreen } from '../screens/responder/DispatchInboxScreen.jsx';
import { OrganizerSignInScreen } from '../screens/signIn/OrganizerSignInScreen.jsx';
import { SignInScreen } from '../screens/signIn/SignInScreen.jsx';
import { adminScreens, Stack, stackOptions } from './stack.jsx';

const linking = {
  prefixes: ['lanterne://'],
  config: { screens: { SignIn: 'join/:eventCode?' } },
};

export function PhoneNavigator() {
  const role = useSession()?.role;
  const { ride } = useRuntime();
  const needsConsent = useSyncExternalStore(ride.subscribe, () => ride.get().needsConsent);

  return (
    <NavigationContainer linking={linking}>
      <Stack.Navigator screenOptions={stackOptions}>
        {!role && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {!role && <Stack.Screen name="OrganizerSignIn" component={OrganizerSignInScreen} />}
        {role === 'participant' && needsConsent && (
          <Stack.Screen name="Consent" component={ConsentScreen} />
        )}
        {role === 'participant' && !needsConsent && (
          <Stack.Screen name="RideStatus" component={RideStatusScreen} />
        )}
        {role === 'responder' && (
          <Stack.Screen name="DispatchInbox" component={DispatchInboxScreen} />
        )}
        {role === 'admin' && adminScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
