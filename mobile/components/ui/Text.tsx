import { Text as NativeText, type TextProps } from 'react-native';

import { keepTogether } from '@/utils/keep-together';

const sizes = {
  caption: 'text-caption',
  small: 'text-small',
  body: 'text-body',
  input: 'text-input',
  heading: 'text-heading',
  title: 'text-title',
  display: 'text-display',
  figure: 'text-figure',
};

const weights = { regular: 'font-regular', semibold: 'font-semibold', bold: 'font-bold' };

const tones = {
  ink: 'text-ink',
  soft: 'text-ink-soft',
  faint: 'text-ink-faint',
  white: 'text-white',
  tint: 'text-blue-tint',
  navy: 'text-navy',
  blue: 'text-blue',
  violet: 'text-violet',
  green: 'text-green',
  red: 'text-red',
  amber: 'text-amber',
};

export type TextTone = keyof typeof tones;

interface Props extends TextProps {
  size?: keyof typeof sizes;
  weight?: keyof typeof weights;
  tone?: TextTone;
  /** Dates stay whole up to this many letters. Set it where a line's room differs from a row's. */
  lettersPerLine?: number;
}

/** How many letters fit the narrowest column, which is a row's beside its pill. */
const lettersInColumn = (size: Props['size']) => (size === 'small' ? 16 : 13);

export function Text({ size = 'body', weight = 'regular', tone = 'ink', ...rest }: Props) {
  const { children, lettersPerLine = lettersInColumn(size), ...props } = rest;
  const look = `${sizes[size]} ${weights[weight]} ${tones[tone]}`;
  return (
    <NativeText maxFontSizeMultiplier={2} {...props} className={`${look} ${props.className ?? ''}`}>
      {typeof children === 'string' ? keepTogether(children, lettersPerLine) : children}
    </NativeText>
  );
}

/** A screen's title is level 1, and a section's level 2. */
export function Heading({ level = 1, ...props }: Props & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} size="heading" weight="bold" {...props} />;
}

/** The small spaced capitals above a section. */
export function SectionTitle({ className = '', ...props }: Props) {
  return (
    <Heading
      level={2}
      size="caption"
      tone="soft"
      className={`shrink uppercase tracking-[0.8px] ${className}`}
      {...props}
    />
  );
}
