import { SPORTS, TRACKING_LEAD_MIN } from '@lanterne/shared/constants';
import { DateTimeField } from '../../../components/form/DateTimeField.jsx';
import { FieldPair } from '../../../components/form/FieldPair.jsx';
import { FormField } from '../../../components/form/FormField.jsx';
import { SelectField } from '../../../components/form/SelectField.jsx';
import { useTimeZonesQuery } from '../../../data/eventsApi.js';
import { t } from '../../../i18n/index.js';

const SPORT_OPTIONS = SPORTS.map(sport => ({ value: sport, label: t(`events.sports.${sport}`) }));

function TimeZoneField({ value, ...field }) {
  const { data: zones = [], error } = useTimeZonesQuery();
  // A device may know its zone by a name that the list lacks.
  const options = [...new Set([value, ...zones])].map(zone => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
  return <SelectField options={options} value={value} hint={error?.message} {...field} />;
}

/** What every event needs, for creating one and for changing it. */
export function EventFields({ form }) {
  const field = name => ({ form, name, label: t(`events.fields.${name}`) });

  // A one-day event stays one when its date changes.
  function handleStart(startAt) {
    const asTyped = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    const [endDate, endTime] = form.getValues('endAt').split('T');
    if (form.getValues('startAt').startsWith(`${endDate}T`)) {
      form.setValue('endAt', `${startAt.split('T')[0]}T${endTime}`, asTyped);
    }
    form.setValue('startAt', startAt, asTyped);
  }

  return (
    <>
      <FieldPair>
        <FormField {...field('name')} autoCapitalize="words" onSubmitEditing={form.submit} />
        <FormField {...field('sport')} as={SelectField} options={SPORT_OPTIONS} />
      </FieldPair>
      <FieldPair>
        <FormField
          {...field('startAt')}
          as={DateTimeField}
          hint={t('events.fields.startHint', { minutes: TRACKING_LEAD_MIN })}
          onChange={handleStart}
        />
        <FormField {...field('endAt')} as={DateTimeField} hint={t('events.fields.endHint')} />
      </FieldPair>
      <FieldPair>
        <FormField {...field('timeZone')} as={TimeZoneField} />
        <FormField
          {...field('stopThresholdSec')}
          inputMode="decimal"
          hint={t('events.fields.thresholdHint')}
          onSubmitEditing={form.submit}
        />
      </FieldPair>
    </>
  );
}
