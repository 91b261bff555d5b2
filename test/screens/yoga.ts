import { execFileSync } from 'node:child_process';
import { compileFunction } from 'node:vm';
import { StyleSheet } from 'react-native';

// yoga-layout ships only as an ES module, which Jest cannot load.
const bundled = {};
const code = execFileSync('node_modules/.bin/esbuild', [
  'yoga-layout/load',
  '--bundle',
  '--format=cjs',
  '--log-level=error',
]);
compileFunction(String(code), ['module'])(bundled);
const { Align, Edge, Errata, FlexDirection, Gutter, Justify, loadYoga, Overflow, PositionType, Wrap } = bundled.exports;

const pascal = (name) => name.replace(/(^|-)(\w)/g, (_, __, letter) => letter.toUpperCase());
const SIZES = /^(flex|flexGrow|flexShrink|flexBasis|(min|max)?(width|height))$/i;
const CHOICES = {
  alignItems: Align,
  alignSelf: Align,
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  overflow: Overflow,
};

function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    const [, box, edge] = /^(margin|padding)(\w*)$/.exec(name) ?? [];
    if (box) node[`set${pascal(box)}`](Edge[edge || 'All'], value);
    else if (SIZES.test(name)) node[`set${pascal(name)}`](value);
    else if (name in CHOICES) node[`set${pascal(name)}`](CHOICES[name][pascal(value)]);
    else if (/gap$/i.test(name)) node.setGap(Gutter[pascal(name.slice(0, -3)) || 'All'], value);
    else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(Edge[pascal(name)], value);
    else if (name === 'position') node.setPositionType(PositionType[pascal(value)]);
  }
}

/** A modal has a window of its own, and FlashList gives its items no width without a real one. */
const isLaidOutHere = ({ type, props }) => type !== 'Modal' && StyleSheet.flatten(props.style)?.width !== 0;

const textOf = (element) => (typeof element === 'string' ? element : (element.children ?? []).map(textOf).join(''));

function measureText(text, { fontSize = 14, lineHeight = fontSize }, maxLines = Infinity) {
  const length = text.length * fontSize * 0.55;
  return (width) => ({
    width: Math.min(length, width || length),
    height: lineHeight * Math.min(Math.ceil(length / (width || length)) || 1, maxLines),
  });
}

/**
 * Lays a rendered tree out with Yoga, set as React Native sets it, and returns each element's size.
 * Unlike a browser, Yoga lets a growing child stretch a parent that has no size of its own.
 */
export async function phoneLayout() {
  const Yoga = await loadYoga();
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  return (root, width, height) => {
    const boxes = [];
    function build(element, inherited) {
      const { type, props, children } = element;
      // Jest's ScrollView leaves out the styles that the real one adds.
      const direction = { flexDirection: props.horizontal ? 'row' : 'column' };
      const scrolls = type === 'RCTScrollView';
      const style = StyleSheet.flatten([
        scrolls && { flexGrow: 1, flexShrink: 1, overflow: 'scroll', ...direction },
        inherited,
        props.style,
      ]);
      const node = Yoga.Node.create(config);
      applyStyle(node, style);
      boxes.push({ element, node });
      if (type === 'Text') node.setMeasureFunc(measureText(textOf(element), style, props.numberOfLines));
      const views = type === 'Text' ? [] : (children ?? []).filter(isLaidOutHere);
      views.forEach((child, index) =>
        node.insertChild(build(child, scrolls && [direction, props.contentContainerStyle]), index),
      );
      return node;
    }
    build(root).calculateLayout(width, height);
    return boxes.map(({ element, node }) => ({ ...element, ...node.getComputedLayout() }));
  };
}
