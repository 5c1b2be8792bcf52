import { Text as NativeText, type TextProps } from 'react-native';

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
}

export function Text({ size = 'body', weight = 'regular', tone = 'ink', ...props }: Props) {
  const look = `${sizes[size]} ${weights[weight]} ${tones[tone]}`;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      className={`${look} ${props.className ?? ''}`}
    />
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
