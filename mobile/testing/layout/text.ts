import { StyleSheet } from 'react-native';

const { openFont } = globalThis.layoutTools;

const fonts = new Map();
const widths = new Map();

/** In multiples of the font size. */
function widthOf(word, family) {
  const key = `${family} ${word}`;
  if (!fonts.has(family)) fonts.set(family, openFont(family));
  const font = fonts.get(family);
  if (!widths.has(key)) widths.set(key, font.layout(word).advanceWidth / font.unitsPerEm);
  return widths.get(key);
}

/** The size and line height that a text is drawn in, at the phone's text size. */
export function metricsOf(props, style, fontScale) {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const size = style.fontSize ?? 14;
  return { size: size * scale, lineHeight: (style.lineHeight ?? size * 1.21) * scale };
}

/** A text's words with the spaces after them. A nested text keeps its own font. */
function wordsOf(element, fontScale, outer = { props: {}, style: {} }) {
  const props = { ...outer.props, ...element.props };
  const style = { ...outer.style, ...StyleSheet.flatten(element.props.style) };
  const { size, lineHeight } = metricsOf(props, style, fontScale);
  const measure = (text) =>
    widthOf(text, style.fontFamily ?? 'Inter_400Regular') * size +
    (style.letterSpacing ?? 0) * text.length;

  return (element.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return wordsOf(child, fontScale, { props, style });
    const shown = style.textTransform === 'uppercase' ? child.toUpperCase() : child;
    // A line may end after a space, a dash or a slash, unless a joiner follows.
    return shown.split(/(?<=[ \n/–-])(?!\ufeff)/).map((text) => ({
      text,
      size,
      lineHeight,
      width: measure(text.trimEnd()),
      advance: measure(text.replace('\n', '')),
    }));
  });
}

/** Breaks a text into lines of at most `room` points. A word too long for a line is split. */
export function typeset(element, fontScale, room) {
  const words = wordsOf(element, fontScale);
  const splitWords = [];
  let lines = 1;
  let used = 0;
  let width = 0;
  for (const word of words) {
    // Yoga rounds to pixels, which must not push a word that fitted onto the next line.
    const fits = (start) => start + word.width <= room + 0.5;
    if (used > 0 && !fits(used)) [lines, used] = [lines + 1, 0];
    if (!fits(0)) {
      splitWords.push(word.text.trim());
      const perLine = Math.max(room, word.size);
      const extraLines = Math.ceil(word.width / perLine) - 1;
      lines += extraLines;
      used = -extraLines * perLine;
    }
    width = Math.max(width, used + word.width);
    used += word.advance;
    if (word.text.endsWith('\n')) [lines, used] = [lines + 1, 0];
  }

  const shownLines = Math.min(lines, element.props.numberOfLines || Infinity);
  return {
    // A text that wraps takes all the room it was offered.
    width: lines > 1 && Number.isFinite(room) ? room : Math.ceil(width),
    height: shownLines * Math.max(0, ...words.map((word) => word.lineHeight)),
    size: Math.max(0, ...words.map((word) => word.size)),
    lines,
    splitWords,
  };
}
