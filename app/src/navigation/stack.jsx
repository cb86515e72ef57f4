import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { EventsScreen } from '../screens/admin/EventsScreen.jsx';
import { EventSections } from './EventSections.jsx';

export const Stack = createNativeStackNavigator();

export const stackOptions = { headerShown: false };

export const adminScreens = (
  <>
    <Stack.Screen name="Events" component={EventsScreen} />
    <Stack.Screen
      name="Event"
      component={EventSections}
      getId={({ params }) => params.eventId}
      options={{ gestureEnabled: false }}
    />
  </>
);
