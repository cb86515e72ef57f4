import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/CrashBoundary.jsx';
import { useIsWide } from '../components/useIsWide.js';
import { useDevices } from '../data/runtimeHooks.js';
import { EventSetupScreen } from '../screens/admin/EventSetupScreen.jsx';
import { EventWatch } from '../screens/admin/EventWatch.jsx';
import { WatchBanners } from '../screens/admin/EventWatch/WatchBanners.jsx';
import { LiveMonitorScreen } from '../screens/admin/LiveMonitorScreen.jsx';
import { ReportScreen } from '../screens/admin/ReportScreen.jsx';
import { RollCallScreen } from '../screens/admin/RollCallScreen.jsx';
import { RosterScreen } from '../screens/admin/RosterScreen.jsx';
import { EventIdContext } from './eventId.js';
import { SectionBar } from './SectionBar.jsx';

const Tabs = createBottomTabNavigator();

// These keep their map view and half-filled forms while out of sight. The long lists would only
// redraw with every update of the feed.
const KEPT_OUT_OF_SIGHT = ['Monitor', 'Setup'];

function Section({ name, children }) {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { crashReports } = useDevices();
  if (!isFocused && !KEPT_OUT_OF_SIGHT.includes(name)) return null;

  // The bar already clears the bottom of the screen. A section that crashes leaves the alarm running.
  return (
    <SafeAreaInsetsContext.Provider value={{ ...insets, bottom: 0 }}>
      <View style={isFocused ? styles.shown : styles.hidden}>
        <WatchBanners isInSight={isFocused}>
          <CrashBoundary onCrash={crashReports.report}>{children}</CrashBoundary>
        </WatchBanners>
      </View>
    </SafeAreaInsetsContext.Provider>
  );
}

const drawSection = ({ route, children }) => <Section name={route.name}>{children}</Section>;
const drawBar = props => <SectionBar {...props} />;

export function EventSections({ route }) {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';

  return (
    <EventIdContext value={route.params.eventId}>
      <EventWatch>
        <Tabs.Navigator
          backBehavior="fullHistory"
          tabBar={drawBar}
          screenLayout={drawSection}
          screenOptions={{ headerShown: false, tabBarPosition }}
        >
          <Tabs.Screen name="Monitor" component={LiveMonitorScreen} />
          <Tabs.Screen name="RollCall" component={RollCallScreen} />
          <Tabs.Screen name="Roster" component={RosterScreen} />
          <Tabs.Screen name="Setup" component={EventSetupScreen} />
          <Tabs.Screen name="Report" component={ReportScreen} />
        </Tabs.Navigator>
      </EventWatch>
    </EventIdContext>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
