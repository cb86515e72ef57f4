import { decodeBuffer } from 'encoding-sniffer';
import Papa from 'papaparse';

export function readRoster(bytes) {
  const { data } = Papa.parse(decodeBuffer(bytes, { defaultEncoding: 'utf-8' }), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.toLowerCase(),
  });
  const people = data.map(({ bib, name, group = '', phone = '', minor }, index) => ({
    row: index + 2,
    bib,
    name,
    group,
    phone,
    isMinor: /^(y|yes|true|1)$/i.test(minor),
  }));
  return { people, skipped: [] };
}
