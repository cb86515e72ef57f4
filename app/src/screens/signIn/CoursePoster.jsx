import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
import { Text } from '../../components/Text.jsx';
import { t } from '../../i18n/index.js';
import { colors, corners, space, stateColors } from '../../theme/index.js';

const shares = count => Array.from({ length: count + 1 }, (_, index) => index / count);

/** A road that climbs across the picture in bends, from share 0 to 1. */
const roadAt = share => [
  -40 + 790 * share + 62 * Math.sin(share * 17),
  410 - 350 * share + 58 * Math.sin(share * 17 + 1.1) + 14 * Math.sin(share * 41),
];

const contour = ([x, y], radius) =>
  shares(72).map(share => {
    const angle = share * 2 * Math.PI;
    const reach =
      radius * (1 + 0.14 * Math.sin(3 * angle + radius / 70) + 0.06 * Math.cos(5 * angle));
    return [x + 1.3 * reach * Math.cos(angle), y + reach * Math.sin(angle)];
  });

const ROAD = shares(240).map(roadAt).join(' ');
const CONTOURS = shares(11).map(share => contour([190, 130], 30 + 470 * share).join(' '));
const RIDERS = [0.6, 0.635, 0.7, 0.715, 0.74, 0.79, 0.815, 0.87, 0.93, 0.96, 0.985].map(roadAt);
const [STOPPED, RESPONDER] = [0.43, 0.3].map(roadAt);

/** The product in one picture: the field rides on, one rider has stopped, and help is on its way. */
export function CoursePoster() {
  return (
    <View style={styles.poster}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 680 660"
        preserveAspectRatio="xMidYMin slice"
        style={styles.picture}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {CONTOURS.map(points => (
            <Polyline key={points} points={points} stroke={colors.raised} opacity={0.6} />
          ))}
          <Polyline points={ROAD} stroke={colors.white} strokeWidth={4} />
          <Path
            d={`M${RESPONDER}L${STOPPED}`}
            stroke={stateColors.finished}
            strokeWidth={3}
            strokeDasharray="2 8"
          />
        </G>
        {RIDERS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={7}
            fill={stateColors.tracking}
            stroke={colors.map}
            strokeWidth={2}
          />
        ))}
        {[56, 32].map(radius => (
          <Circle
            key={radius}
            cx={STOPPED[0]}
            cy={STOPPED[1]}
            r={radius}
            fill={stateColors.alerting}
            opacity={0.16}
          />
        ))}
        <G stroke={colors.white} strokeWidth={3}>
          <Circle cx={STOPPED[0]} cy={STOPPED[1]} r={13} fill={stateColors.alerting} />
          <Rect
            x={RESPONDER[0] - 11}
            y={RESPONDER[1] - 11}
            width={22}
            height={22}
            rx={7}
            fill={colors.action}
          />
        </G>
      </Svg>
      <View style={styles.words}>
        <Text variant="status">{t('signIn.promise')}</Text>
        <Text variant="lead" color="muted">
          {t('signIn.promiseDetail')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: corners.map,
    backgroundColor: colors.map,
  },
  picture: { position: 'absolute' },
  words: { gap: space.md, padding: space.page },
});
