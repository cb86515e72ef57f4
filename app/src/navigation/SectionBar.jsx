import { isUnclosed } from '@lanterne/shared/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/Logo.jsx';
import { Tappable } from '../components/Tappable.jsx';
import { Text } from '../components/Text.jsx';
import { Tone } from '../components/Tone.jsx';
import { useIsWide } from '../components/useIsWide.js';
import { useAlertsQuery } from '../data/eventQueries.js';
import { t } from '../i18n/index.js';
import { colors, corners, sizes, space } from '../theme/index.js';
import { useEventId } from './eventId.js';

const LARGEST_BADGE = 99;

const ICONS = {
  Monitor: MapIcon,
  RollCall: ListChecks,
  Roster: Users,
  Setup: Settings2,
  Report: FileText,
};

function Item({ icon: Icon, label, alertCount = 0, isCurrent = false, onPress }) {
  const isWide = useIsWide();
  return (
    <Tappable
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      aria-label={
        alertCount > 0 ? t('common.sections.withAlerts', { label, count: alertCount }) : label
      }
      onPress={onPress}
      style={[styles.item, isWide ? styles.railItem : styles.barItem, isCurrent && styles.current]}
    >
      <Icon size={sizes.icon} color={isCurrent ? colors.white : colors.mist} />
      <Text
        color={isCurrent ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </Text>
      {alertCount > 0 && (
        <View style={styles.badge}>
          <Text maxFontSizeMultiplier={1.1} style={styles.label}>
            {alertCount > LARGEST_BADGE ? `${LARGEST_BADGE}+` : alertCount}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

/** An event's sections: a rail at HQ, and a bottom bar on a phone. */
export function SectionBar({ state, navigation, insets }) {
  const isWide = useIsWide();
  const { currentData: alerts = [] } = useAlertsQuery(useEventId());
  const padding = {
    paddingTop: isWide ? insets.top + space.lg : space.xs,
    paddingBottom: insets.bottom + (isWide ? space.lg : space.xs),
  };

  return (
    <Tone name="dark">
      <View role="navigation" style={[isWide ? styles.rail : styles.bar, padding]}>
        {isWide && (
          <View style={styles.logo}>
            <Logo size={48} />
          </View>
        )}
        {state.routes.map(({ key, name }, index) => (
          <Item
            key={key}
            icon={ICONS[name]}
            label={t(`common.sections.${name}`)}
            alertCount={name === 'Monitor' ? alerts.filter(isUnclosed).length : 0}
            isCurrent={index === state.index}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
          />
        ))}
        {isWide && <View style={styles.gap} />}
        <Item
          icon={CalendarDays}
          label={t('common.sections.events')}
          onPress={() => navigation.popTo('Events')}
        />
      </View>
    </Tone>
  );
}

const styles = StyleSheet.create({
  rail: { width: 88, gap: space.xs, paddingHorizontal: space.sm, backgroundColor: colors.night },
  bar: { flexDirection: 'row', paddingHorizontal: space.xs, backgroundColor: colors.night },
  logo: { alignItems: 'center', paddingBottom: space.xl },
  gap: { flex: 1 },
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corners.row,
  },
  railItem: { height: 64 },
  barItem: { flex: 1, height: 56 },
  current: { backgroundColor: colors.action },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  badge: {
    position: 'absolute',
    top: 2,
    right: 4,
    minWidth: 20,
    alignItems: 'center',
    paddingVertical: 2,
    paddingHorizontal: space.xs,
    borderRadius: corners.round,
    backgroundColor: colors.help,
  },
});
