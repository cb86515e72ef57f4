import { useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { alertLooks, standingLooks } from '../../../components/looks.js';
import { useIsWide } from '../../../components/useIsWide.js';
import { useDevices } from '../../../data/runtimeHooks.js';
import { formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { colors, space } from '../../../theme/index.js';
import { isUnattendedHelp } from './alertRows.js';
import { Banner } from './Banner.jsx';
import { describeGuardian, describeRow, mostSeriousOf } from './calls.js';
import { useOpen } from './useOpen.js';
import { useEventPhase, useIsSoundBlocked, useUnnoticedChildren, useWatch } from './watchHooks.js';

const andMore = ({ length }) => length > 1 && t('monitor.andMore', { count: length - 1 });

function useFeedBanner() {
  const { health } = useWatch();
  const trouble = useEventPhase().isGone ? 'gone' : health;
  if (trouble === 'connecting' || trouble === 'live') return null;
  return {
    icon: trouble === 'lost' ? WifiOff : CircleAlert,
    title: t(`monitor.feed.${trouble}.title`),
    text: t(`monitor.feed.${trouble}.text`),
  };
}

function useSoundBanner() {
  const { alarm, crashReports } = useDevices();
  const { isExpected } = useEventPhase();
  const isBlocked = useIsSoundBlocked();
  if (!isBlocked || !isExpected) return null;
  return {
    icon: VolumeX,
    title: t('monitor.sound.blocked'),
    text: t('monitor.sound.blockedText'),
    action: t('monitor.sound.unblock'),
    onPress: () => alarm.unblock().catch(crashReports.report),
  };
}

/** Stands in for the list of alerts, which only the wide monitor always has in sight. */
function useAlertBanner() {
  const { name, params } = useRoute();
  const open = useOpen();
  const isListInSight = useIsWide() && name === 'Monitor';
  const rows = useWatch()
    .rows.filter(row => row.isSounding || isUnattendedHelp(row.alerts[0]))
    .filter(row => row.key !== params?.alertId);
  if (isListInSight || rows.length === 0) return null;

  const row = mostSeriousOf(rows);
  const { what, who } = describeRow(row);
  return {
    level: 'urgent',
    icon: alertLooks[row.alerts[0].kind].icon,
    title: what,
    text: joinFacts(who, andMore(rows)),
    action: t('monitor.openAlert'),
    onPress: () => open.row(row),
  };
}

function useChildBanner() {
  const open = useOpen();
  const children = useUnnoticedChildren();
  const [child] = children;
  if (!child) return null;
  return {
    icon: standingLooks.untracked.icon,
    title: t('monitor.child.title'),
    text: joinFacts(formatPerson(child), describeGuardian(child.guardian), andMore(children)),
    action: t('monitor.child.open'),
    onPress: () => open.participant(child),
  };
}

/** Puts above a section whatever HQ must know wherever it is looking. */
export function WatchBanners({ isInSight, children }) {
  const isMonitor = useRoute().name === 'Monitor';
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const belowBanners = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const banners = Object.entries({
    feed: useFeedBanner(),
    sound: useSoundBanner(),
    alert: useAlertBanner(),
    child: useChildBanner(),
  }).filter(([, banner]) => banner && isInSight);

  const ground = {
    backgroundColor: isMonitor ? colors.night : colors.white,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: insets.left,
  };
  const wideMargins = isMonitor ? styles.overMonitor : styles.overPage;
  return (
    <>
      {banners.length > 0 && (
        <View style={ground}>
          <View style={[styles.banners, isWide && wideMargins]}>
            {banners.map(([key, banner]) => (
              <Banner key={key} {...banner} />
            ))}
          </View>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={banners.length > 0 ? belowBanners : insets}>
        {children}
      </SafeAreaInsetsContext.Provider>
    </>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.xs, padding: space.sm, paddingBottom: space.xs },
  overMonitor: { paddingRight: space.lg },
  overPage: { paddingTop: space.md, paddingHorizontal: space.section, paddingBottom: 0 },
});
