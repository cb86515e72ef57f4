import { sampleEvent } from '../../../../../test/organizer.js';
import { faultOf, fillTemplate, STANDARD_TEMPLATE, toSavedTemplate } from './smsTemplate.js';

const event = sampleEvent();

test.each([
  'Larch Valley Gran Fondo starts Sun 4 May, 07:00 (Seoul time)',
  'Install Lanterne',
  'Open lanterne://join/K7M4QX or enter event code K7M4QX',
  'Sign in with your bib number and name',
  'Tracking starts Sun 4 May, 06:30',
])('the standard message says "%s"', words => {
  expect(fillTemplate(STANDARD_TEMPLATE, event)).toContain(words);
});

test('a time pasted from the finished message still follows the event', () => {
  const template = toSavedTemplate('Code K7M4QX. Tracking starts Sun 4 May, 06:30.', event);
  const postponed = sampleEvent({ opensAt: '2031-05-05T08:00:00+09:00' });

  expect(fillTemplate(template, postponed)).toBe('Code K7M4QX. Tracking starts Mon 5 May, 08:00.');
});

test('the standard text is saved as no template', () => {
  expect(toSavedTemplate(STANDARD_TEMPLATE, event)).toBeNull();
});

test("braces and dollar signs in an event's name stay text", () => {
  expect(fillTemplate('{event}', sampleEvent({ name: '$& {code} Cup' }))).toBe('$& {code} Cup');
});

test.each([
  ['See you at {start}', /without the event code/],
  ['{code} at {strat}', /^\{strat\} is not a detail/],
  ['{code}, call {phone}', /no HQ phone/],
])('"%s" cannot be sent', (template, reason) => {
  expect(faultOf(template, sampleEvent({ hqPhone: '' }))).toMatch(reason);
});
