import { NavigationContainer } from '@react-navigation/native';
import { useSession } from '../data/runtimeHooks.js';
import { OrganizerSignInScreen } from '../screens/signIn/OrganizerSignInScreen.jsx';
import { adminScreens, Stack, stackOptions } from './stack.jsx';

// The API has no prefix, so HQ's addresses live under /hq.
const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Events',
    screens: {
      Events: 'hq',
      Event: {
        path: 'hq/events/:eventId',
        screens: {
          Monitor: 'monitor',
          RollCall: 'roll-call',
          Roster: 'roster',
          Setup: 'setup',
          Report: 'report',
        },
      },
    },
  },
};

// The tab's title belongs to the alarm.
const documentTitle = { enabled: false };

export function HqNavigator() {
  // Signing in happens outside the navigator, so the address that was asked for is kept.
  if (!useSession()) return <OrganizerSignInScreen />;

  return (
    <NavigationContainer linking={linking} documentTitle={documentTitle}>
      <Stack.Navigator screenOptions={stackOptions}>{adminScreens}</Stack.Navigator>
    </NavigationContainer>
  );
}
