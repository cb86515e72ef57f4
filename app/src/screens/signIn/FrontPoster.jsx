import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Rect } from 'react-native-svg';
import { Text } from '../../components/Text.jsx';
import { t } from '../../i18n/index.js';
import { colors, corners, space, stateColors } from '../../theme/index.js';

const shares = count => Array.from({ length: count + 1 }, (_, index) => index / count);

/** A road that climbs across the picture, swinging from side to side. */
function windingRoad() {
  let [x, y] = [-30, 350];
  return shares(300).map(share => {
    const heading = -0.36 + 1.15 * Math.sin(share * 19 + 2.4) + 0.45 * Math.sin(share * 47);
    [x, y] = [x + 4.2 * Math.cos(heading), y + 4.2 * Math.sin(heading)];
    return [x, y];
  });
}

const contour = ([x, y], radius) =>
  shares(72).map(share => {
    const angle = share * 2 * Math.PI;
    const reach =
      radius * (1 + 0.14 * Math.sin(3 * angle + radius / 70) + 0.06 * Math.cos(5 * angle));
    return [x + 1.3 * reach * Math.cos(angle), y + reach * Math.sin(angle)];
  });

const ROAD = windingRoad();
const CONTOURS = shares(11).map(share => contour([190, 130], 30 + 470 * share).join(' '));
const RIDERS = [158, 171, 177, 192, 207, 213, 219, 236, 250].map(step => ROAD[step]);
const [STOPPED, RESPONDER] = [ROAD[126], ROAD[62]];

/** The product in one picture: the field rides on, one rider has stopped, and help is on its way. */
export function FrontPoster() {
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
          <Polyline points={ROAD.join(' ')} stroke={colors.white} strokeWidth={4} />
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
