import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { space } from '../../../theme/index.js';
import { useOpen } from '../EventWatch/useOpen.js';
import { AlertList } from './AlertList.jsx';
import { AlertsHeading } from './AlertsHeading.jsx';
import { Counts } from './Counts.jsx';
import { DragSheet } from './DragSheet.jsx';
import { EventTitle } from './EventTitle.jsx';
import { FieldMap } from './FieldMap.jsx';
import { PhaseBanner } from './PhaseBanner.jsx';
import { useScene } from './SceneProvider.jsx';
import { Selected } from './Selected.jsx';

const HEADING_HEIGHT = 72;
const FIRST_ALERT_HEIGHT = 124;
const DETAIL_SHARE = 0.7;

function useBackCloses(isOpen) {
  const open = useOpen();
  const isListening = useIsFocused() && isOpen && Platform.OS !== 'web';
  useEffect(() => {
    if (!isListening) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      open.nothing();
      return true;
    });
    return () => listener.remove();
  }, [isListening, open]);
}

/** The heights at which the sheet rests. With an alert open, the lowest still shows the first. */
function stopsOf({ selection, rows }, stageHeight) {
  if (selection) return [HEADING_HEIGHT + space.xxl, stageHeight * DETAIL_SHARE, stageHeight];
  return [HEADING_HEIGHT + (rows.length > 0 ? FIRST_ALERT_HEIGHT : 0), stageHeight];
}

export function PhoneMonitor() {
  const scene = useScene();
  const { selection } = scene;
  const [stageHeight, setStageHeight] = useState(0);
  const [dragged, setDragged] = useState(null);
  useBackCloses(selection !== null);

  const stops = stopsOf(scene, stageHeight);
  const firstStop = selection ? 1 : 0;
  const stop = dragged && dragged.key === selection?.key ? dragged.stop : firstStop;

  return (
    <>
      {!selection && (
        <View style={styles.header}>
          <View style={styles.title}>
            <EventTitle />
          </View>
          <Counts />
          <View style={styles.phase}>
            <PhaseBanner />
          </View>
        </View>
      )}
      <View
        testID="monitor-stage"
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
      >
        <FieldMap hasFilter={!selection} covered={{ bottom: stops[Math.min(stop, firstStop)] }} />
        <DragSheet
          tone={selection ? 'light' : 'dark'}
          stops={stops}
          stop={stop}
          onRest={next => setDragged({ key: selection?.key, stop: next })}
          heading={!selection && <AlertsHeading />}
        >
          {selection ? (
            <Selected />
          ) : (
            <View style={styles.alerts}>
              <AlertList />
            </View>
          )}
        </DragSheet>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.xs },
  title: { flexDirection: 'row', paddingHorizontal: space.lg },
  phase: { paddingHorizontal: space.sm },
  stage: { flex: 1 },
  alerts: { flex: 1, paddingHorizontal: space.sm },
});
