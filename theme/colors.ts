const light = {
  page: '#F7F8FC',
  card: '#FFFFFF',
  raised: '#F1F5FB',
  track: '#E8EDF5',
  hairline: '#E3E8F2',
  edge: '#75849B',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#56657C',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  tint: '#DBEAFE',
  onTint: '#1E3A8A',
  good: '#047857',
  goodTint: '#ECFDF5',
  caution: '#854D0E',
  cautionTint: '#FEFCE8',
  error: '#B91C1C',
  errorTint: '#FEF2F2',
  match: '#FDE68A',
  onMatch: '#0F172A',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

export type Colors = typeof light;

export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0F172A',
  card: '#192134',
  raised: '#212C40',
  track: '#2A3650',
  hairline: '#2A3650',
  edge: '#75849B',
  text: '#FFFFFF',
  secondary: '#B9C5D8',
  muted: '#9AA8BF',
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  tint: 'rgba(37, 99, 235, 0.28)',
  onTint: '#BFDBFE',
  good: '#34D399',
  goodTint: 'rgba(5, 150, 105, 0.18)',
  caution: '#FBBF24',
  cautionTint: 'rgba(161, 98, 7, 0.22)',
  error: '#FCA5A5',
  errorTint: 'rgba(220, 38, 38, 0.18)',
  match: '#FBBF24',
  onMatch: '#0F172A',
  scrim: 'rgba(2, 6, 23, 0.7)',
};

export const COLORS = { light, dark };

export type Scheme = keyof typeof COLORS;

/** The ink and the ground of each kind of message. */
export const TONES = {
  info: { ink: 'onTint', ground: 'tint' },
  good: { ink: 'good', ground: 'goodTint' },
  caution: { ink: 'caution', ground: 'cautionTint' },
  error: { ink: 'error', ground: 'errorTint' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;
