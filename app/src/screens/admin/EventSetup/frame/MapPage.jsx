import { ScrollView, StyleSheet, View } from 'react-native';
import { CourseMap } from '../../../../components/map/CourseMap.jsx';
import { Tone } from '../../../../components/Tone.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { colors, corners, sizes, space } from '../../../../theme/index.js';
import { BackButton } from './BackButton.jsx';

const UNDER_THE_PANEL = { bottom: corners.sheet };

/**
 * A step with a map, beside its panel at HQ and above it on a phone. Only the panel scrolls.
 * `map` holds CourseMap's props. A new `panelKey` starts the panel from its top.
 */
export function MapPage({ map, overMap, underMap, panelKey, footer, children }) {
  const isWide = useIsWide();

  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      <Tone name="dark">
        <View style={[styles.map, isWide && styles.wideMap]}>
          <CourseMap
            showsAidRadius
            hasZoomButtons={isWide}
            padding={isWide ? undefined : UNDER_THE_PANEL}
            {...map}
          />
          {underMap}
          <View style={styles.overMap}>{overMap}</View>
          {!isWide && <BackButton kind="strong" style={styles.back} />}
        </View>
      </Tone>
      <View style={isWide ? styles.widePanel : styles.panel}>
        <ScrollView
          key={panelKey}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isWide && styles.wideContent]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, isWide && styles.wideFooter]}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  widePage: {
    flexDirection: 'row',
    paddingLeft: space.section,
    paddingRight: space.md,
    paddingBottom: space.xxl,
  },
  map: { flex: 9, minHeight: corners.sheet, overflow: 'hidden', backgroundColor: colors.panel },
  wideMap: { marginRight: space.xs, borderRadius: corners.map },
  // Between the back button and the map's own.
  overMap: {
    position: 'absolute',
    top: space.md,
    right: sizes.touch + space.xl,
    left: sizes.touch + space.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  back: { position: 'absolute', top: space.md, left: space.md },
  // The map has no height of its own, so it is the one that gives way to the keyboard.
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    marginTop: -corners.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.white,
  },
  widePanel: { width: 420 },
  content: { gap: space.lg, padding: space.xl },
  wideContent: { paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.sm },
  wideFooter: { paddingBottom: 0 },
});
