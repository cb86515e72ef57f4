// Field shapes that several records share. Their messages appear beside form fields.
import { z } from 'zod';

export const id = z.guid();
export const time = z.iso.datetime({ offset: true });
export const lat = z.number().min(-90).max(90);
export const lon = z.number().min(-180).max(180);
/** Rises with every change to a record, so a client can tell a late message from a new one. */
export const version = z.int();

/** Text that may be empty. PostgreSQL can store neither a NUL nor half a surrogate pair. */
export const optionalText = maxLength =>
  z
    .string('Fill this in')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(text => !/[\0\ud800-\udfff]/u.test(text), 'Remove the unreadable character');

export const requiredText = maxLength => optionalText(maxLength).min(1, 'Fill this in');

export const phone = optionalText(40).refine(
  text => text === '' || /\d/.test(text),
  'Enter a phone number',
);
export const note = optionalText(1000);

export const wholeNumber = (min, max) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

/** The zone's offset from UTC, from each moment on. Phones show local times from these alone. */
export const utcOffsets = z.array(z.object({ from: time, minutes: z.number() })).min(1);
