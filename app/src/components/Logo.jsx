import Svg, { Circle, G, Path } from 'react-native-svg';
import { stateColors } from '../theme/index.js';
import { useTone } from './Tone.jsx';

export function Logo({ size = 64 }) {
  const tone = useTone();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Circle cx={32} cy={32} r={9.5} fill={stateColors.alerting} />
      <G fill="none" stroke={tone.text} strokeWidth={4} strokeLinecap="round">
        <Path d="M18 19a19 19 0 0 0 0 26M46 19a19 19 0 0 1 0 26" />
        <Path d="M10.5 12.5a29 29 0 0 0 0 39M53.5 12.5a29 29 0 0 1 0 39" opacity={0.4} />
      </G>
    </Svg>
  );
}
