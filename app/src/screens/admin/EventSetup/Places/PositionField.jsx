import { useState } from 'react';
import { FieldFrame } from '../../../../components/form/FieldFrame.jsx';
import { TextField } from '../../../../components/form/TextField.jsx';
import { readNumber } from '../../../../components/form/typedNumber.js';
import { formatCoordinates, formatKm } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { formatSpot } from '../courseRuler.js';

/** Where a place is. It follows taps on the map, and a typed kilometre puts it on the course. */
export function PositionField({ ruler, value: position, error, onChange, ...input }) {
  const [typed, setTyped] = useState(null);

  if (!ruler) {
    const hint = position ? formatCoordinates(position) : t('setup.places.notPlaced');
    return <FieldFrame label={t('setup.places.position')} hint={hint} error={error} />;
  }

  const length = formatKm(ruler.lengthM);
  const spot = position && ruler.locate(position);
  const isOffCourse = spot && !spot.isOnCourse;
  const isAsTyped =
    typed && typed.position?.lat === position?.lat && typed.position?.lon === position?.lon;
  const isUnreadable = isAsTyped && typed.text !== '' && !position;
  const measured = spot ? formatKm(spot.passesM[0]) : '';

  function handleTyping(text) {
    const km = text.trim() === '' ? NaN : readNumber(text);
    const next =
      km >= 0 && km <= Number(length) ? ruler.positionAt(Math.min(km * 1000, ruler.lengthM)) : null;
    setTyped({ text, position: next });
    onChange(next);
  }

  return (
    <TextField
      {...input}
      label={t('setup.places.kilometre')}
      hint={isOffCourse ? formatSpot(spot) : t('setup.places.kilometreHint')}
      error={isUnreadable ? t('setup.places.kilometreError', { length }) : error}
      inputMode="decimal"
      selectTextOnFocus
      value={isAsTyped ? typed.text : measured}
      onChange={handleTyping}
    />
  );
}
