import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cross from 'lucide-react-native/icons/cross';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../../components/Tappable.jsx';
import { Text } from '../../../../components/Text.jsx';
import { t } from '../../../../i18n/index.js';
import { colors, corners, sizes, space, tones } from '../../../../theme/index.js';
import { useStep } from '../useStep.js';

const ICONS = {
  details: CalendarClock,
  course: Route,
  places: MapPin,
  roster: Users,
  responders: Cross,
  sms: MessageSquareText,
};

const LOOKS = {
  unsaved: { fill: colors.white, ink: colors.action, textColor: 'accent' },
  done: { fill: tones.light.good, ink: colors.white, textColor: 'good', icon: Check },
  needed: { fill: colors.action, ink: colors.white, textColor: 'accent' },
  advised: { fill: colors.white, ink: colors.slate, textColor: 'muted' },
};

function stateOf({ isUnsaved, isDone, isRequired }) {
  if (isUnsaved) return 'unsaved';
  if (isDone) return 'done';
  return isRequired ? 'needed' : 'advised';
}

export function ChecklistRow({ step, params, detail, warning, ...progress }) {
  const { openStep } = useStep();
  const state = stateOf(progress);
  const { fill, ink, textColor, icon: Icon = ICONS[step] } = LOOKS[state];

  return (
    <Tappable onPress={() => openStep(step, params)} style={styles.row}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <Icon size={sizes.icon} color={ink} />
      </View>
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="strong">{t(`setup.steps.${step}`)}</Text>
          {state !== 'advised' && (
            <Text variant="label" color={textColor}>
              {t(`setup.checklist.states.${state}`)}
            </Text>
          )}
        </View>
        <Text variant="small" color="muted">
          {detail}
        </Text>
        {Boolean(warning) && (
          <Text variant="smallStrong" color="warning">
            {warning}
          </Text>
        )}
      </View>
      <ChevronRight size={sizes.icon} color={colors.slate} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corners.row,
    backgroundColor: colors.row,
    // The list would clip a focus ring drawn outside the row.
    outlineOffset: -3,
  },
  badge: { padding: 10, borderRadius: corners.round },
  words: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
