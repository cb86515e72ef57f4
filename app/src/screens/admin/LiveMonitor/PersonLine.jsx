import BatteryLow from 'lucide-react-native/icons/battery-low';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import { StyleSheet, View } from 'react-native';
import { CallButton } from '../../../components/CallButton.jsx';
import { standingLooks } from '../../../components/looks.js';
import { Tappable } from '../../../components/Tappable.jsx';
import { Text } from '../../../components/Text.jsx';
import { useTone } from '../../../components/Tone.jsx';
import { formatAgo, formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { describeKilometre } from '../../../i18n/phrases.js';
import { corners, sizes, space } from '../../../theme/index.js';
import { useScene } from './SceneProvider.jsx';
import { describeConcerns } from './words.js';

const CONCERN_ICONS = {
  silent: standingLooks.signal_lost.icon,
  no_gps: LocateOff,
  off_course: RouteOff,
  at_aid: CupSoda,
  battery: BatteryLow,
};

function describeLastSeen({ courseM, lastFixAt, group }, now) {
  if (!lastFixAt) return group;
  const lastFix = t('monitor.people.lastFix', { ago: formatAgo(lastFixAt, now) });
  return joinFacts(describeKilometre(courseM), lastFix);
}

/** One participant in a list. Someone who is not tracked can be called from it. */
export function PersonLine({ person, showsStanding, onPress }) {
  const { now } = useScene();
  const tone = useTone();
  const { standing, concerns, name, phone } = person;
  const look = standingLooks[standing];
  const Icon = CONCERN_ICONS[concerns[0]] ?? look.icon;
  const facts = joinFacts(
    showsStanding && t(`common.standing.${standing}`),
    describeConcerns(person, now) || describeLastSeen(person, now),
  );

  return (
    <View style={styles.line}>
      <Tappable onPress={() => onPress(person)} style={styles.main}>
        <Icon size={sizes.icon} color={tone[concerns.length > 0 ? 'muted' : look.textColor]} />
        <View style={styles.words}>
          <Text variant="smallStrong" numberOfLines={1}>
            {formatPerson(person)}
          </Text>
          {Boolean(facts) && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {facts}
            </Text>
          )}
        </View>
      </Tappable>
      {standing === 'untracked' && (
        <CallButton isIconOnly phone={phone} label={t('common.call.named', { name })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.touch + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: corners.row,
  },
  words: { flex: 1 },
});
