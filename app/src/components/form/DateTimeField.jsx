import { StyleSheet, View } from 'react-native';
import { useDevices } from '../../data/runtimeHooks.js';
import { t } from '../../i18n/index.js';
import { space } from '../../theme/index.js';
import { FieldFrame, useFieldBox } from './FieldFrame.jsx';

/** A date picker beside a time picker. The value is a wall-clock time, such as 2027-05-02T07:00. */
export function DateTimeField({ label, hint, error, value, onChange }) {
  const { DateTimePicker } = useDevices();
  const box = useFieldBox({ error });
  const [date, time] = value.split('T');

  const picker = (mode, part, onPick) => (
    <DateTimePicker
      mode={mode}
      label={t(`common.picker.${mode}`, { label })}
      placeholder={t('common.choose')}
      value={part}
      onChange={onPick}
    />
  );

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.pickers}>
        <View style={[box, styles.date]}>
          {picker('date', date, picked => onChange(`${picked}T${time}`))}
        </View>
        <View style={[box, styles.time]}>
          {picker('time', time, picked => onChange(`${date}T${picked}`))}
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  date: { flexGrow: 3, flexDirection: 'row' },
  time: { flexGrow: 1, flexDirection: 'row' },
});
