const heavy = (fontSize, lineHeight) => ({
  fontSize,
  lineHeight,
  fontWeight: '800',
  letterSpacing: fontSize * -0.025,
});

export const tabular = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  status: heavy(56, 58),
  figure: { ...heavy(34, 40), ...tabular },
  display: heavy(32, 37),
  title: heavy(26, 31),
  heading: heavy(20, 26),
  lead: { fontSize: 18, lineHeight: 25 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19 },
  smallStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};
