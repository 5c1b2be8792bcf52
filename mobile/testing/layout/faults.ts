import { metricsOf } from './text';

const SMALLEST_TARGET = 44;
/** In multiples of the font size: about ten letters. */
const NARROWEST_COLUMN = 5;
/** A longer word, such as an e-mail address, may not fit a small screen at large text. */
const LONGEST_WHOLE_WORD = 16;
/** Two targets' worth. Any less between a header and a footer cannot be scrolled through. */
const SHORTEST_SCROLLER = 88;
/** Rounding to pixels moves an edge by less than this. */
const SLACK = 0.7;

const textIn = (element) =>
  typeof element === 'string' ? element : (element.children ?? []).map(textIn).join(' ');

function nameOf({ element }) {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  const words = (label ?? textIn(element)).replace(/[\p{Co}\s]+/gu, ' ').trim();
  return `"${words.slice(0, 50)}"`;
}

const isTarget = ({ element }) => element.type === 'TextInput' || !!element.props.onClick;
const scrolls = ({ element }) => element.type === 'RCTScrollView';

function overflow(box, parent) {
  if (!parent || box.style.position === 'absolute') return;
  const { marginLeft = 0, marginRight = 0, marginTop = 0, marginBottom = 0 } = box.style;
  // A negative margin reaches out on purpose.
  const beyond = (distance, margin) => distance + (margin < 0 ? margin : 0);
  const across = Math.max(
    beyond(parent.paddingLeft - box.left, marginLeft),
    beyond(box.left + box.width - (parent.width - parent.paddingRight), marginRight),
  );
  const down = Math.max(
    beyond(-box.top, marginTop),
    beyond(box.top + box.height - parent.height, marginBottom),
  );
  const { horizontal } = parent.element.props;
  if (across > SLACK && !(scrolls(parent) && horizontal)) {
    return `is ${Math.round(across)} pt too wide for its place`;
  }
  if (down > SLACK && !(scrolls(parent) && !horizontal)) {
    return `is ${Math.round(down)} pt too tall for its place`;
  }
}

function squeezedText({ text, element, width, height }, _parent, phone) {
  if (!text) return;
  if (text.lines > (element.props.numberOfLines || Infinity) || text.height > height + SLACK) {
    return 'is cut off';
  }
  // With half of a small screen to itself, large text has all the room that can be found for it.
  if (width >= phone.width / 2) {
    const broken = text.splitWords.find((word) => word.length <= LONGEST_WHOLE_WORD);
    return broken && `breaks inside "${broken}"`;
  }
  if (text.splitWords.length > 0 || (text.lines > 1 && width < NARROWEST_COLUMN * text.size)) {
    return `is squeezed into ${Math.round(width)} pt`;
  }
}

function squeezedField({ element, style, width }, _parent, phone) {
  if (element.type !== 'TextInput' || width >= phone.width / 2) return;
  const { size } = metricsOf(element.props, style, phone.fontScale);
  if (width < NARROWEST_COLUMN * size) return `is squeezed into ${Math.round(width)} pt`;
}

function smallTarget(box) {
  if (isTarget(box) && Math.min(box.width, box.height) < SMALLEST_TARGET - SLACK) {
    return `is a target of only ${Math.round(box.width)} × ${Math.round(box.height)} pt`;
  }
}

function shortScroller(box) {
  const hidesSome = box.children.some(({ height }) => height > box.height + SLACK);
  if (scrolls(box) && hidesSome && box.height < SHORTEST_SCROLLER) {
    return `scrolls in only ${Math.round(box.height)} pt`;
  }
}

/** What a user would see as wrong in a window that `layOut` gave, a sentence each. */
export function faultsIn(box, phone, parent = undefined) {
  if (box.style.display === 'none') return [];
  return [
    ...[overflow, squeezedText, squeezedField, smallTarget, shortScroller]
      .map((check) => check(box, parent, phone))
      .filter(Boolean)
      .map((fault) => `${nameOf(box)} ${fault}`),
    ...box.children.flatMap((child) => faultsIn(child, phone, box)),
  ];
}
