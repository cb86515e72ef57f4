import MapIcon from 'lucide-react-native/icons/map';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { CallButton } from '../../../components/CallButton.jsx';
import { Row } from '../../../components/Row.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { useOpen } from '../EventWatch/useOpen.js';

/** A sheet about one participant, on the roster or the roll call: who, how they stand, their phone. */
export function PersonSheet({ participant, status, children, ...sheet }) {
  const open = useOpen();
  const { bib, name, group, phone, isMinor } = participant;

  return (
    <Sheet
      {...sheet}
      label={joinFacts(t('common.bib', { bib }), group, isMinor && t('common.minor'))}
      title={name}
    >
      <View style={styles.rows}>
        <Row bar={status.color} title={status.label} detail={status.detail}>
          {status.standing !== 'not_started' && (
            <Button
              isIconOnly
              icon={MapIcon}
              label={t('roster.onMonitor')}
              onPress={() => open.participant(participant)}
            />
          )}
        </Row>
        <Row title={phone || t('roster.kinds.no_phone')} detail={phone && t('roster.fields.phone')}>
          {phone && (
            <CallButton isIconOnly phone={phone} label={t('common.call.named', { name })} />
          )}
        </Row>
        {children}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
