import { screen } from 'expo-router/testing-library';
import { launch, stockedDevice, tap } from './app';
import { phoneLayout } from './yoga';

let layOut;
beforeAll(async () => {
  layOut = await phoneLayout();
});

const everything = (element) => [element, ...(element.children ?? []).flatMap(everything)];

async function boxesAt(url, taps) {
  await launch(await stockedDevice(), url);
  for (const button of taps) await tap(button);
  const front = [screen.toJSON()]
    .flat()
    .flatMap(everything)
    .findLast(({ type, props }) => type === 'Modal' || props?.role === 'main');
  return layOut(front, 390, 844);
}

test.each([
  ['/', []],
  ['/import', []],
  ['/settings', []],
  ['/nowhere', []],
  ['/report/r1', []],
  ['/report/r1', ['Delete report']],
  ['/recipe/c1', ['Apply']],
  ['/source/s1', []],
  ['/source/s1', [/^Row 1:/]],
  ['/source/s1/statistics', []],
  ['/source/s1/shape', ['Add filter', 'Add sort', 'Clean numbers', 'Add totals']],
  ['/source/s1/shape', ['Preview', 'Export CSV']],
])('under a phone’s layout engine, the controls of %s %j are thumb-sized and not stretched', async (url, taps) => {
  const controls = (await boxesAt(url, taps)).filter(({ props }) =>
    /^(button|radio|switch|checkbox)$/.test(props.role),
  );
  const odd = controls.filter(({ width, height }) => Math.min(width, height) < 44 || height > 100 || width > 390);
  expect(controls).not.toHaveLength(0);
  expect(odd.map(({ props, width, height }) => `${props.accessibilityLabel}: ${width} × ${height}`)).toEqual([]);
});

test('a short sheet is as high as its content, and the grid fills its screen', async () => {
  const scrollHeight = (boxes) => boxes.findLast(({ type }) => type === 'RCTScrollView').height;
  expect(scrollHeight(await boxesAt('/report/r1', ['Delete report']))).toBeLessThan(200);
  expect(scrollHeight(await boxesAt('/source/s1', []))).toBeGreaterThan(500);
});
