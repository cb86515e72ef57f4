import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { Sheet } from '../../components/Sheet.jsx';
import { Tappable } from '../../components/Tappable.jsx';
import { Text } from '../../components/Text.jsx';
import { t } from '../../i18n/index.js';
import { sizes } from '../../theme/index.js';
import { isAndroid } from './platform.js';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// The value is on the event's wall clock. In UTC, no clock change of the phone's zone can move it.
const WALL_CLOCK = { zone: 'UTC', locale: 'en-US' };

export function DateTimePicker({ mode, value, onChange, label, placeholder }) {
  const [draft, setDraft] = useState(null);
  const chosen = value ? DateTime.fromFormat(value, VALUE_FORMATS[mode], WALL_CLOCK) : null;
  const shown = chosen?.toFormat(t(`common.formats.${mode}`)) ?? placeholder;

  function handlePick(date) {
    setDraft(null);
    onChange(DateTime.fromJSDate(date, WALL_CLOCK).toFormat(VALUE_FORMATS[mode]));
  }

  function handleOpen() {
    Keyboard.dismiss();
    const start = (chosen ?? DateTime.now().toUTC(0, { keepLocalTime: true })).toJSDate();
    if (!isAndroid()) return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      timeZoneName: WALL_CLOCK.zone,
      onValueChange: (_event, date) => handlePick(date),
    });
  }

  return (
    <>
      <Tappable aria-label={label} aria-valuetext={shown} onPress={handleOpen} style={styles.box}>
        <Text color={chosen ? 'text' : 'muted'}>{shown}</Text>
      </Tappable>
      {draft && (
        <Sheet
          title={label}
          footer={
            <Button
              isLarge
              kind="action"
              label={t('device.done')}
              onPress={() => handlePick(draft)}
            />
          }
          onClose={() => setDraft(null)}
        >
          <NativePicker
            mode={mode}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant="light"
            timeZoneName={WALL_CLOCK.zone}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
  },
  picker: { alignSelf: 'center' },
});
