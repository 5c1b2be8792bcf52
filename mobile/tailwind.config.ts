// @ts-expect-error The preset ships an empty declaration file.
import nativewind from 'nativewind/preset';
import { fontScale } from 'nativewind/theme';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { colors, COLUMN_WIDTH, fonts, typeScale } from './constants/theme';

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, [size, lineHeight]]): [string, [string, string]] => [
    name,
    // In rem, so that the browser's text size setting counts.
    [`${size / 16}rem`, `${lineHeight / 16}rem`],
  ]),
);

// In points, so that larger text gets the room and gaps do not.
const steps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32,
];
const spacing = Object.fromEntries(steps.map((step) => [step, `${step * 4}px`]));

// A phone takes the first family; a browser uses the second for what Inter lacks.
const fontFamily = Object.fromEntries(
  Object.entries(fonts).map(([weight, family]) => [weight, [family, 'sans-serif']]),
);

const forPhone = ['ios', 'android'].includes(process.env.NATIVEWIND_OS ?? 'web');

// `basis-[6rem]` is room for text, so a row wraps as the text grows. A phone's rem ignores its text size.
const roomForText = plugin(({ matchUtilities }) =>
  matchUtilities({
    basis: (rems) => ({
      flexBasis: forPhone ? String(fontScale(parseFloat(rems) * 16)) : rems,
    }),
  }),
);

export default {
  content: { relative: true, files: ['./{app,components}/**/*.tsx', '!./**/*.test.tsx'] },
  presets: [nativewind],
  corePlugins: { flexBasis: false },
  plugins: [roomForText],
  darkMode: 'class',
  theme: {
    colors,
    fontSize,
    spacing: { ...spacing, px: '1px', 40: '160px', 48: '192px', 56: '224px' },
    fontFamily,
    // `font-bold` names a family here.
    fontWeight: {},
    borderRadius: { field: '12px', card: '16px', bar: '22px', sheet: '32px', full: '9999px' },
    extend: { maxWidth: { column: `${COLUMN_WIDTH}px` } },
  },
} satisfies Config;
