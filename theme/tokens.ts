import { Platform, type TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, xl: 24 } as const;

export const RADIUS = { inset: 8, card: 12, group: 16, zone: 24, sheet: 28, pill: 28 } as const;

export const SIZE = { target: 44, button: 48, mainAction: 56, strip: 3, content: 720 } as const;

export const MOTION = { quick: 180, regular: 250, doubleTap: 400, pressedScale: 0.98 } as const;

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  page: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  card: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  note: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  control: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600', ...figures },
  tile: { fontSize: 24, lineHeight: 30, fontWeight: '800', ...figures },
  figure: { fontSize: 17, lineHeight: 22, fontWeight: '800', ...figures },
  cell: { fontSize: 14, lineHeight: 20, fontWeight: '400', ...figures },
  raw: { fontSize: 13, lineHeight: 19, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
} satisfies Record<string, TextStyle>;
