/** Every colour of the app. Tailwind reads these, so `bg-navy` and `colors.navy` are one value. */
export const colors = {
  transparent: 'transparent',
  white: '#ffffff',
  black: '#000000',
  navy: '#0a1c63',
  blue: {
    deep: '#1e3a8a',
    DEFAULT: '#1d4ed8',
    bright: '#2563eb',
    soft: '#93c5fd',
    line: '#bfdbfe',
    tint: '#dbeafe',
    pale: '#eff6ff',
  },
  violet: { DEFAULT: '#5b21b6', pale: '#ede9fe' },
  green: { DEFAULT: '#166534', line: '#bbf7d0', pale: '#f0fdf4' },
  red: { DEFAULT: '#b91c1c', line: '#fecaca', pale: '#fef2f2' },
  amber: { DEFAULT: '#9a3412', line: '#fed7aa', pale: '#fff7ed' },
  page: '#f8fafc',
  fill: '#f1f5f9',
  line: { DEFAULT: '#e2e8f0', strong: '#cbd5e1' },
  ink: { DEFAULT: '#0f172a', soft: '#475569', faint: '#64748b' },
} as const;

/** Phones pick a font by family alone, so each weight is a family. */
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Size and line height, in points. */
export const typeScale = {
  caption: [12, 16],
  small: [13, 18],
  body: [15, 21],
  input: [16, 22],
  heading: [18, 24],
  title: [22, 28],
  display: [28, 34],
  figure: [44, 52],
} as const;

export const floatingShadow = '0 4px 16px rgba(15, 23, 42, 0.12)';

/** In a wide browser the app is a centred column of this width. */
export const COLUMN_WIDTH = 520;

/** Initials take one of these, chosen by the person's id. */
export const avatarColors = [
  { fill: colors.blue.tint, text: colors.blue.deep },
  { fill: colors.violet.pale, text: colors.violet.DEFAULT },
  { fill: colors.green.line, text: colors.green.DEFAULT },
  { fill: colors.amber.line, text: colors.amber.DEFAULT },
  { fill: colors.line.DEFAULT, text: colors.ink.DEFAULT },
] as const;
