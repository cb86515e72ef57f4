import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, stateColors } from '../../../theme/index.js';

const ROUTE =
  'M20 170C50 178 62 150 80 130S70 78 104 66S150 110 184 118S236 132 246 96S262 40 300 30';
const RIDERS = [
  [104, 66],
  [184, 118],
  [218, 123],
  [246, 96],
  [262, 54],
];

/** A picture of a course with one rider down, for a dark place that has no real one to show yet. */
export function CourseDrawing({ style }) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 10 320 180">
        <Path d={ROUTE} fill="none" stroke={colors.white} strokeWidth={3} strokeLinecap="round" />
        <G fill={stateColors.tracking} stroke={colors.map} strokeWidth={2}>
          {RIDERS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={6} />
          ))}
        </G>
        <Circle cx={300} cy={30} r={6} fill={colors.white} />
        <G fill={stateColors.alerting}>
          <Circle cx={80} cy={130} r={22} opacity={0.25} />
          <Circle cx={80} cy={130} r={8} stroke={colors.white} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
}
