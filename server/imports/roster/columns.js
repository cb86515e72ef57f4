export const TEMPLATE_HEADER = [
  'Bib',
  'Name',
  'Group',
  'Phone',
  'Minor',
  'Guardian name',
  'Guardian phone',
  'Guardian relationship',
  'Guardian consent',
  'Guardian bib',
];
