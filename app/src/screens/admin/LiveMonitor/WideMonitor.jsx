import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, corners, sizes, space } from '../../../theme/index.js';
import { AlertList } from './alerts/AlertList.jsx';
import { AlertsHeading } from './alerts/AlertsHeading.jsx';
import { FloatingCard } from './FloatingCard.jsx';
import { Counts } from './header/Counts.jsx';
import { EventTitle } from './header/EventTitle.jsx';
import { PhaseBanner } from './header/PhaseBanner.jsx';
import { FieldMap } from './map/FieldMap.jsx';
import { useScene } from './SceneProvider.jsx';
import { Selected } from './Selected.jsx';

const ROOMY_WINDOW = 1600;
const WIDTHS = { snug: { card: 400, alerts: 320 }, roomy: { card: 440, alerts: 380 } };

export function WideMonitor() {
  const { selection } = useScene();
  const widths = useWindowDimensions().width >= ROOMY_WINDOW ? WIDTHS.roomy : WIDTHS.snug;

  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <EventTitle />
        <Counts />
      </View>
      <View style={styles.body}>
        {/* First in the order of the Tab key, and drawn last. */}
        <View style={{ width: widths.alerts }}>
          <View style={styles.alertsHeading}>
            <AlertsHeading />
          </View>
          <AlertList />
        </View>
        <View style={styles.stage}>
          <PhaseBanner />
          <View style={styles.map}>
            <FieldMap
              hasFilter
              hasProfile
              covered={{ right: selection ? widths.card + space.md : 0 }}
            />
            {selection && (
              <FloatingCard focusKey={selection.key} width={widths.card}>
                <Selected />
              </FloatingCard>
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.md, padding: space.lg, paddingTop: space.md, paddingLeft: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  body: { flex: 1, flexDirection: 'row-reverse', gap: space.lg },
  alertsHeading: { height: sizes.touch, marginBottom: space.xs, justifyContent: 'center' },
  stage: { flex: 1, gap: space.sm },
  map: { flex: 1, overflow: 'hidden', borderRadius: corners.map, backgroundColor: colors.map },
});
