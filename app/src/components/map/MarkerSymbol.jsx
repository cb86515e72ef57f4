import Cross from 'lucide-react-native/icons/cross';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Tent from 'lucide-react-native/icons/tent';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, corners, stateColors, tones } from '../../theme/index.js';
import { alertLooks } from '../looks.js';
import { OLD_OPACITY, plainSizeOf } from './layers/symbols.js';

const { accent, warning } = tones.dark;
const stopped = { fill: stateColors.stopped, icon: Pause, isSolid: true };

/** For each symbol, the badge that a marker's look gives it. */
const badges = {
  kilometre: () => ({ fill: colors.map, rim: colors.white }),
  dot: ({ color, isOld }) => ({ fill: color, isOld }),
  chosenDot: ({ color, isOld }) => ({ fill: color, rim: colors.white, isOld }),
  cluster: ({ color, count, isOld }) => ({ fill: colors.panel, rim: color, count, isOld }),
  stopped: ({ isOld }) => ({
    ...stopped,
    ...(isOld && { fill: colors.panel, rim: warning, ink: warning }),
  }),
  stoppedCluster: () => stopped,
  zone: () => ({ fill: colors.panel, ink: warning, icon: TriangleAlert }),
  post: () => ({ fill: colors.slate, ink: colors.white, icon: Tent }),
  aid: () => ({ fill: colors.white, icon: CupSoda }),
  start: () => ({ fill: colors.white, icon: Play }),
  finish: () => ({ fill: colors.white, icon: Flag }),
  me: () => ({ fill: colors.action, rim: colors.white }),
  responder: ({ kind, isBusy, isOld }) => ({
    fill: colors.action,
    rim: colors.white,
    ink: colors.white,
    ...(isBusy && { fill: colors.panel, rim: accent }),
    ...(isOld && { fill: colors.panel, rim: colors.slate, ink: colors.mist }),
    icon: kind === 'medic' ? Cross : UserRound,
    isSquare: true,
  }),
  handle: ({ kind }) =>
    kind === 'place'
      ? { size: 32, fill: colors.action, rim: colors.white, ink: colors.white, icon: MapPin }
      : { size: 18, fill: colors.white, rim: warning },
  alert: ({ kind }) => {
    const { color, icon } = alertLooks[kind];
    return { size: 26, fill: color, rim: colors.white, icon };
  },
};

function Arrow({ headingDeg }) {
  const size = plainSizeOf({ symbol: 'arrow' });
  return (
    <Svg width={size} height={size} viewBox="-8 -8 16 16">
      <Path d="M0-6.5 5.5 5 0 2.5-5.5 5Z" fill={colors.white} transform={`rotate(${headingDeg})`} />
    </Svg>
  );
}

function Badge({ size, fill, rim, ink = colors.ink, icon: Icon, isSolid, isSquare, count, isOld }) {
  const paint = {
    width: size,
    height: size,
    borderRadius: isSquare ? size / 3 : corners.round,
    borderWidth: rim ? 2 : 1,
    borderColor: rim ?? colors.map,
    backgroundColor: fill,
  };

  return (
    <View style={[styles.badge, paint, isOld && styles.old]}>
      {Icon && (
        <Icon
          size={size * 0.58}
          color={ink}
          fill={isSolid ? ink : 'none'}
          strokeWidth={isSolid ? 0 : 2.25}
        />
      )}
      {count > 0 && (
        <Text allowFontScaling={false} style={[styles.count, count > 999 && styles.longCount]}>
          {count}
        </Text>
      )}
    </View>
  );
}

export function MarkerSymbol({ look }) {
  const { symbol, headingDeg } = look;
  if (symbol === 'arrow') return <Arrow headingDeg={headingDeg} />;
  return <Badge size={plainSizeOf(look)} {...badges[symbol](look)} />;
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  old: { opacity: OLD_OPACITY },
  count: { color: colors.white, fontSize: 11, fontWeight: '700' },
  longCount: { fontSize: 9 },
});
