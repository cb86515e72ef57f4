// Node lists these zones under the former names of their cities, which nobody would search for.
const RENAMED = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

const zones = Intl.supportedValuesOf('timeZone').map(zone => RENAMED[zone] ?? zone);

export const TIME_ZONES = [...new Set([...zones, 'UTC'])].sort();
