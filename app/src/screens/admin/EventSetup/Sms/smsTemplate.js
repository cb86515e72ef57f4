// A template holds tags such as {start}, so the message follows the event when that changes.
import { routes } from '@lanterne/shared/api';
import { z } from 'zod';
import { formatDayAndTime } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';

const TAG = /\{([^{}]*)\}/g;

const TAG_VALUES = new Map([
  ['event', event => event.name],
  ['code', event => event.code],
  ['link', event => `lanterne://join/${event.code}`],
  ['start', event => formatDayAndTime(event.startAt, event)],
  ['tracking', event => formatDayAndTime(event.opensAt, event)],
  ['end', event => formatDayAndTime(event.endAt, event)],
  ['zone', event => event.timeZone.split('/').at(-1).replaceAll('_', ' ')],
  ['phone', event => event.hqPhone],
]);
const TIME_TAGS = ['start', 'tracking', 'end'];

export const STANDARD_TEMPLATE = t('setup.sms.standard');

export const tagsOf = event => [...TAG_VALUES.keys()].filter(tag => TAG_VALUES.get(tag)(event));

export const fillTemplate = (template, event) =>
  template.replace(TAG, (written, tag) => TAG_VALUES.get(tag)?.(event) ?? written);

/**
 * The template as it is saved. Times pasted from the finished message become tags again, and the
 * standard text is null.
 */
export function toSavedTemplate(template, event) {
  const tagged = TIME_TAGS.reduce(
    (text, tag) => text.replaceAll(TAG_VALUES.get(tag)(event), `{${tag}}`),
    template,
  );
  return tagged === STANDARD_TEMPLATE ? null : tagged;
}

/** Why the message cannot be sent as it stands, or null. */
export function faultOf(template, event) {
  const usable = tagsOf(event);
  const [written, tag] =
    [...template.matchAll(TAG)].find(match => !usable.includes(match[1])) ?? [];
  if (tag === 'phone') return t('setup.sms.faults.noPhone');
  if (written) return t('setup.sms.faults.unknownTag', { written });
  return fillTemplate(template, event).includes(event.code) ? null : t('setup.sms.faults.noCode');
}

export const templateSchema = event =>
  z.object({
    smsTemplate: routes.updateEvent.body.shape.smsTemplate.refine(
      template => !faultOf(template, event),
      { error: ({ input }) => faultOf(input, event) },
    ),
  });
