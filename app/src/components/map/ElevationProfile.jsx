import { ALERT_KINDS } from '@lanterne/shared/constants';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { formatCount, formatDistance } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { colors, faded, textStyles } from '../../theme/index.js';
import { alertLooks } from '../looks.js';
import { useTone } from '../Tone.jsx';
import { fieldPaths, profileOf } from './profile.js';
import { formatRoundDistance } from './roundDistances.js';

// Room for an alert's dot at either end, the caption above and the axis below.
const INSET = { side: 8, top: 24, bottom: 20 };
const UNMEASURED_WIDTH = 320;

function wordsFor({ lengthM }, range) {
  const length = formatDistance(lengthM);
  if (!range) {
    return { label: t('map.profile.flatLabel', { length }), caption: t('map.profile.noElevation') };
  }
  // Adding zero turns the -0 that rounding can give into 0.
  const [lowest, highest] = [range.min, range.max].map(m => formatCount(Math.round(m) + 0));
  return {
    label: t('map.profile.label', { length, lowest, highest }),
    caption: t('map.profile.range', { lowest, highest }),
  };
}

/**
 * The course from the side, as wide as its parent and in the colours of the current tone.
 * - `course`: the layout's course. With none, nothing is drawn.
 * - `dots`: `[{ courseM, color, isStopped }]`, so the map's array serves if it has `courseM`.
 * - `alerts`: `[{ id, courseM, kind }]`. Anything whose `courseM` is null is left out.
 * - `height` and `style`.
 */
export function ElevationProfile({ course, dots, alerts, height = 96, style }) {
  const tone = useTone();
  const [width, setWidth] = useState(UNMEASURED_WIDTH);
  const profile = useMemo(() => {
    const { side, top, bottom } = INSET;
    const plot = { left: side, right: width - side, top, bottom: height - bottom };
    return course && profileOf(course, plot);
  }, [course, width, height]);
  const field = useMemo(() => (profile && dots ? fieldPaths(dots, profile) : []), [dots, profile]);
  if (!profile) return null;

  const { label, caption } = wordsFor(course, profile.range);
  const pins = (alerts ?? [])
    .filter(alert => alert.courseM != null)
    .sort((a, b) => ALERT_KINDS.indexOf(a.kind) - ALERT_KINDS.indexOf(b.kind))
    .map(({ id, kind, courseM }) => ({ id, ...alertLooks[kind], ...profile.pixelAt(courseM) }));

  function measure({ nativeEvent: { layout } }) {
    if (layout.width > 2 * INSET.side) setWidth(layout.width);
  }

  return (
    <View accessible role="img" aria-label={label} style={style}>
      <View style={[styles.plot, { height }]} onLayout={measure}>
        <Svg width={width} height={height} style={styles.drawing}>
          <Path d={profile.area} fill={faded(tone.muted, 0.14)} />
          <Path d={profile.line} fill="none" stroke={faded(tone.muted, 0.7)} strokeWidth={1.25} />
          <G fill={tone.muted} fontSize={textStyles.label.fontSize}>
            <Text x={INSET.side} y={12}>
              {caption}
            </Text>
            {profile.ticks.map(({ alongM, x }) => (
              <G key={alongM}>
                <Path d={`M${x} ${height - INSET.bottom}v5`} stroke={faded(tone.muted, 0.5)} />
                <Text x={x} y={height - 3}>
                  {formatRoundDistance(alongM)}
                </Text>
              </G>
            ))}
          </G>
          <G fill="none" strokeLinecap="round">
            {field.map(({ key, path, color, isStopped }) => (
              <Path key={key} d={path} stroke={color} strokeWidth={isStopped ? 8 : 4.5} />
            ))}
          </G>
          <G stroke={colors.white} strokeWidth={2}>
            {pins.map(({ id, x, y, color }) => (
              <Circle key={id} cx={x} cy={y} r={6} fill={color} />
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden' },
  // Out of the flow, so that the drawing's own width never stops its parent from shrinking.
  drawing: { position: 'absolute' },
});
