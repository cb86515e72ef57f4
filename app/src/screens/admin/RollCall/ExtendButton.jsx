import { HELP_AFTER_END_MS, MINUTE_MS } from '@lanterne/shared/constants';
import { isLastCall } from '@lanterne/shared/rules';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { useState } from 'react';
import { Button } from '../../../components/Button.jsx';
import { Confirm } from '../../../components/Confirm.jsx';
import { SegmentedField } from '../../../components/form/Segmented.jsx';
import { useUpdateEventMutation } from '../../../data/eventsApi.js';
import { formatTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

const CHOICES_MIN = [15, 30, 60, 120];

/** Offered around the end only: long after it, extending would track people in their homes. */
export function ExtendButton({ event, now }) {
  const [updateEvent] = useUpdateEventMutation();
  const [isAsking, setIsAsking] = useState(false);
  const [minutes, setMinutes] = useState(30);

  const endAt = Date.parse(event.endAt);
  const isOffered = isLastCall(event, now) && now < endAt + HELP_AFTER_END_MS;
  const when = now < endAt ? 'before' : 'after';
  const nextMinute = Math.ceil(now / MINUTE_MS) * MINUTE_MS;
  const newEnd = new Date(Math.max(endAt, nextMinute) + minutes * MINUTE_MS).toISOString();

  return (
    <>
      {isOffered && (
        <Button
          kind="strong"
          icon={ClockPlus}
          label={t('rollCall.extend.title')}
          onPress={() => setIsAsking(true)}
        />
      )}
      {isAsking && (
        <Confirm
          label={event.name}
          title={t('rollCall.extend.title')}
          text={t(`rollCall.extend.${when}.text`)}
          kind="action"
          confirmLabel={t('rollCall.extend.confirm', { time: formatTime(newEnd, event) })}
          onConfirm={() => updateEvent({ id: event.id, endAt: newEnd }).unwrap()}
          onClose={() => setIsAsking(false)}
        >
          <SegmentedField
            label={t(`rollCall.extend.${when}.by`)}
            options={CHOICES_MIN.map(value => ({
              value,
              label: t('common.units.minutes', { minutes: value }),
            }))}
            value={minutes}
            onChange={setMinutes}
          />
        </Confirm>
      )}
    </>
  );
}
