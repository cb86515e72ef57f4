import { decodeBuffer } from 'encoding-sniffer';
import { FileRefusal } from './refusal.js';

// What organizers pick by mistake, known by how it begins.
const OTHER_KINDS = [
  [/^504b0304/, 'a spreadsheet workbook or a zip archive'],
  [/^d0cf11e0/, 'an Excel workbook or another Office document'],
  [/^1f8b/, 'a compressed archive'],
  [/^25504446/, 'a PDF'],
  [/^(89504e47|ffd8ff)/, 'a picture'],
  [/^0[ce].{14}2e464954/, 'a FIT file'],
];

/** A file's text. One that has none is refused with `advice`, which says what to send instead. */
export function readText(bytes, advice) {
  const start = bytes.toString('hex', 0, 12);
  const [, kind] = OTHER_KINDS.find(([signature]) => signature.test(start)) ?? [];
  if (kind) throw new FileRefusal('WRONG_FILE_KIND', `This is ${kind}. ${advice}`);

  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  if (!/\S/.test(text)) throw new FileRefusal('EMPTY_FILE', `This file is empty. ${advice}`);
  return text;
}
