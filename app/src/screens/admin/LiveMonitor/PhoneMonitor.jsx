import { useIsFocused } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { useOpen } from '../EventWatch/useOpen.js';
import { AlertList } from './alerts/AlertList.jsx';
import { AlertsHeading } from './alerts/AlertsHeading.jsx';
import { DragSheet } from './DragSheet.jsx';
import { Counts } from './header/Counts.jsx';
import { EventTitle } from './header/EventTitle.jsx';
import { PhaseBanner } from './header/PhaseBanner.jsx';
import { FieldMap } from './map/FieldMap.jsx';
import { useScene } from './SceneProvider.jsx';
import { Selected } from './Selected.jsx';

const HEADING_HEIGHT = 68;
const FIRST_ALERT_HEIGHT = 140;
const DETAIL_SHARE = 0.64;
const MIDDLE_STOP = 1;
// From this height up there is room for the first alert as well as the map.
const TALL_WINDOW = 760;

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

function stopsOf(selection, stageHeight) {
  const [low, middle] = selection
    ? [HEADING_HEIGHT + space.xxl, stageHeight * DETAIL_SHARE]
    : [HEADING_HEIGHT, HEADING_HEIGHT + FIRST_ALERT_HEIGHT];
  return [low, Math.min(middle, stageHeight), stageHeight];
}

function Header({ isFiltering, onToggleFilter }) {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <EventTitle />
        <Button
          isIconOnly
          icon={isFiltering ? SearchX : Search}
          label={t(isFiltering ? 'monitor.search.hide' : 'monitor.search.show')}
          onPress={onToggleFilter}
        />
      </View>
      {!isFiltering && <Counts />}
      <View style={styles.phase}>
        <PhaseBanner />
      </View>
    </View>
  );
}

export function PhoneMonitor() {
  const { selection, rows } = useScene();
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const [stageHeight, setStageHeight] = useState(0);
  const [dragged, setDragged] = useState(null);
  const [isFiltering, setIsFiltering] = useState(false);
  useBackCloses(selection !== null);

  const stops = stopsOf(selection, stageHeight);
  const showsFirstAlert = isTall && rows.length > 0 && !isFiltering;
  const firstStop = selection || showsFirstAlert ? MIDDLE_STOP : 0;
  const stop = dragged && dragged.key === selection?.key ? dragged.stop : firstStop;

  function toggleFilter() {
    setIsFiltering(!isFiltering);
    setDragged(null);
  }

  return (
    <View
      testID="monitor-stage"
      style={styles.fill}
      onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
    >
      {!selection && <Header isFiltering={isFiltering} onToggleFilter={toggleFilter} />}
      <View style={styles.fill}>
        <FieldMap
          hasFilter={isFiltering && !selection}
          covered={{ bottom: stops[Math.min(stop, MIDDLE_STOP)] }}
        />
      </View>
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
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.sm, paddingBottom: space.xs },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  phase: { paddingHorizontal: space.sm },
  fill: { flex: 1 },
  alerts: { flex: 1, paddingHorizontal: space.sm },
});
