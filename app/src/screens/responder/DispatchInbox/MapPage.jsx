import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Send from 'lucide-react-native/icons/send';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Chip } from '../../../components/Chip.jsx';
import { CourseMap } from '../../../components/map/CourseMap.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { useRuntime, useSubscribed } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { colors, corners, sizes, space } from '../../../theme/index.js';

const LEAST_MAP_SHARE = 0.32;
const UNDER_CHIPS = { top: space.section };

function ConnectionChip({ status: { isOffline, unsentSteps } }) {
  const hasUnsent = unsentSteps.length > 0;
  if (!isOffline) return hasUnsent && <Chip icon={Send} label={t('inbox.unsent.sending')} />;
  return (
    <Chip icon={WifiOff} label={t(hasUnsent ? 'inbox.unsent.waiting' : 'inbox.offline.title')} />
  );
}

/**
 * A map over facts that scroll, over a `footer` that stays in sight. The map takes the room that
 * the facts leave, and gives way to large text. `map` holds further props of the CourseMap.
 */
export function MapPage({ status, chip, map, footer, onMenu, children }) {
  const layout = useSubscribed(useRuntime().duty.layout);
  const { height, fontScale } = useWindowDimensions();

  return (
    <Screen isFixed tone="dark" maxWidth={sizes.formWidth} footer={footer} style={styles.page}>
      <View style={[styles.map, { minHeight: (height * LEAST_MAP_SHARE) / fontScale }]}>
        <CourseMap
          layout={layout}
          me={status.position}
          hasZoomButtons={false}
          padding={UNDER_CHIPS}
          {...map}
        />
        <View style={styles.bar}>
          <View aria-live="polite" style={styles.chips}>
            <Chip {...chip} />
            <ConnectionChip status={status} />
          </View>
          <Button isIconOnly icon={Ellipsis} label={t('common.more')} onPress={onMenu} />
        </View>
      </View>
      <ScrollView persistentScrollbar style={styles.scroller} contentContainerStyle={styles.facts}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, padding: 0, paddingBottom: space.xs },
  map: {
    flex: 1,
    margin: space.sm,
    marginBottom: 0,
    overflow: 'hidden',
    borderRadius: corners.map,
  },
  bar: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    left: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, pointerEvents: 'none' },
  scroller: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.raised },
  facts: { gap: space.md, padding: space.xl, paddingVertical: space.md },
});
