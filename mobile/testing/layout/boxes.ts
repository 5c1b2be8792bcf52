import { StyleSheet } from 'react-native';

import { metricsOf, typeset } from './text';

const { Yoga } = globalThis.layoutTools;

// React Native runs Yoga with its old quirks kept.
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(3);

const capitalised = (name) => name[0].toUpperCase() + name.slice(1);
const constant = (kind, value) => Yoga[`${kind}_${value.replace('-', '_').toUpperCase()}`];

const keywords = {
  alignContent: ['setAlignContent', 'ALIGN'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
};
const gaps = { gap: 'ALL', rowGap: 'ROW', columnGap: 'COLUMN' };

function applyStyle(node, name, value) {
  const edge = (side) => constant('EDGE', side || 'all');
  const [, spacing, spacedSide] = /^(margin|padding)(.*)$/.exec(name) ?? [];
  const [border, borderedSide] = /^border(.*)Width$/.exec(name) ?? [];
  if (name in keywords) {
    const [setter, kind] = keywords[name];
    node[setter](constant(kind, value === 'nowrap' ? 'no-wrap' : value));
  } else if (name in gaps) node.setGap(constant('GUTTER', gaps[name]), value);
  else if (spacing) node[`set${capitalised(spacing)}`](edge(spacedSide), value);
  else if (border) node.setBorder(edge(borderedSide), value);
  else if (/^(top|right|bottom|left|start|end)$/.test(name)) node.setPosition(edge(name), value);
  else if (/^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i.test(name)) {
    node[`set${capitalised(name)}`](value);
  }
}

/** What the libraries' components add, and Jest's stand-ins for them leave out. */
function styleOf({ type, props }, parent) {
  const direction = (scroll) => ({ flexDirection: scroll.horizontal ? 'row' : 'column' });
  const spinner = props.size === 'large' ? 36 : 20;
  return StyleSheet.flatten([
    type === 'RCTScrollView' && {
      flexGrow: 1,
      flexShrink: 1,
      overflow: 'scroll',
      ...direction(props),
    },
    parent?.type === 'RCTScrollView' && [
      direction(parent.props),
      parent.props.contentContainerStyle,
    ],
    type === 'KeyboardProvider' && { flex: 1 },
    type === 'ActivityIndicator' && { minWidth: spinner, minHeight: spinner },
    props.style,
  ]);
}

// An icon's glyph sits in a view of a fixed size.
const isGlyph = ({ props }) => StyleSheet.flatten(props.style)?.fontFamily === 'ionicons';
const takesRoom = (element) =>
  !['Modal', 'RCTRefreshControl'].includes(element.type) && !isGlyph(element);
const coveredScreen = ({ type, props }) => type === 'RNSScreen' && props['aria-hidden'];
const childrenOf = (element) =>
  element.type === 'Text' ? [] : (element.children ?? []).filter((child) => !coveredScreen(child));

function build(element, parent, fontScale) {
  const node = Yoga.Node.create(config);
  const style = styleOf(element, parent);
  for (const [name, value] of Object.entries(style)) {
    if (value !== undefined) applyStyle(node, name, value);
  }
  if (element.type === 'Text') {
    node.setMeasureFunc((width, mode) =>
      typeset(element, fontScale, mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : width),
    );
  } else if (element.type === 'TextInput') {
    const height = metricsOf(element.props, style, fontScale).lineHeight;
    node.setMeasureFunc(() => ({ width: 0, height }));
  }
  const children = childrenOf(element)
    .filter(takesRoom)
    .map((child) => build(child, element, fontScale));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, style, node, children };
}

function read({ element, style, node, children }, fontScale) {
  const { left, top, width, height } = node.getComputedLayout();
  const [paddingLeft, paddingRight] = [Yoga.EDGE_LEFT, Yoga.EDGE_RIGHT].map((edge) =>
    node.getComputedPadding(edge),
  );
  return {
    ...{ element, style, left, top, width, height, paddingLeft, paddingRight },
    text:
      element.type === 'Text' && typeset(element, fontScale, width - paddingLeft - paddingRight),
    children: children.map((child) => read(child, fontScale)),
  };
}

const modalsIn = (element) =>
  childrenOf(element).flatMap((child) => [
    ...(child.type === 'Modal' ? [child] : []),
    ...modalsIn(child),
  ]);

/** Lays a rendered tree out as a phone would. Gives a tree of boxes for each of its windows. */
export function layOut(tree, { width, height, fontScale }) {
  const app = { type: 'Window', props: {}, children: [tree].flat() };
  return [app, ...modalsIn(app)].map((window) => {
    const root = build(window, undefined, fontScale);
    root.node.calculateLayout(width, height, Yoga.DIRECTION_LTR);
    const boxes = read(root, fontScale);
    root.node.freeRecursive();
    return boxes;
  });
}
