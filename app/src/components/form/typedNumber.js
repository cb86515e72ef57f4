import { z } from 'zod';

/** Many keypads have a comma for the decimal point. */
export const readNumber = text => Number(text.trim().replace(/,(\d{1,2})$/, '.$1'));

/** A form's text, checked by the contract's rule for that number. */
export const typedNumber = rule => z.string().transform(readNumber).pipe(rule);
