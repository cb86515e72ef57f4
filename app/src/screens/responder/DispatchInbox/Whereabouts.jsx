import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { CopyButton } from '../../../components/CopyButton.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Text } from '../../../components/Text.jsx';
import { isOld } from '../../../data/freshness.js';
import { useNow } from '../../../data/runtimeHooks.js';
import { formatAgo, formatCoordinates } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { describePlace } from '../../../i18n/phrases.js';
import { space, tabular } from '../../../theme/index.js';

function FixAge({ fixAt }) {
  const now = useNow();
  return (
    <Text variant="small" color={isOld(fixAt, now) ? 'warning' : 'muted'}>
      {t('common.facts.lastFix', { ago: formatAgo(fixAt, now) })}
    </Text>
  );
}

/** Where they are, in words that can be read out over a radio. */
export function Whereabouts({ assignment }) {
  const { lat, fixAt, participant } = assignment;
  if (lat === null) {
    const text = t(participant.phone ? 'alert.place.unknownText' : 'inbox.where.askHq');
    return <Notice color="warning" icon={MapPinOff} title={t('alert.place.unknown')} text={text} />;
  }

  const coordinates = formatCoordinates(assignment);
  // The kilometre is among the figures already.
  const place = describePlace({ ...assignment, courseM: null });
  return (
    <View style={styles.place}>
      <View style={styles.words}>
        <Text variant="strong">{place}</Text>
        <Text selectable variant="small" color="muted" style={tabular}>
          {coordinates}
        </Text>
        {fixAt && <FixAge fixAt={fixAt} />}
      </View>
      <CopyButton isIconOnly label={t('alert.place.copy')} text={coordinates} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
