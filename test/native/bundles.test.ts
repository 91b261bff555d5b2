import { readFileSync, statSync } from 'node:fs';
import { runExpo } from '../../scripts/expo';

const OUT = '.cache/bundles';
const readJson = (path) => JSON.parse(readFileSync(`${OUT}/${path}`, 'utf8'));

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

beforeAll(
  () =>
    runExpo([
      'export',
      '--platform',
      'android',
      '--platform',
      'ios',
      '--output-dir',
      OUT,
      ...BYTECODE,
      '--source-maps',
    ]),
  1_800_000,
);

describe.each(['android', 'ios'])('the %s export', (platform) => {
  const exported = () => readJson('metadata.json').fileMetadata[platform];

  test('holds the app and nothing from dev/, test/ or bench/', () => {
    const own = readJson(`${exported().bundle}.map`).sources.filter(
      (source) => source.startsWith('/') && !source.includes('node_modules'),
    );
    const folders = new Set(own.map((source) => source.split(/[/?]/)[1]));
    expect([...folders].sort()).toEqual([
      'Rowloupe.tsx',
      'adapters',
      'app',
      'components',
      'context',
      'features',
      'hooks',
      'index.ts',
      'services',
      'theme',
    ]);
    expect(own.filter((source) => source.includes('.test.'))).toEqual([]);
  });

  test('ships Ionicons as its only font', () => {
    const fonts = exported().assets.filter(({ ext }) => /ttf|otf/.test(ext));
    const ionicons = require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
    expect(fonts.map(({ path }) => statSync(`${OUT}/${path}`).size)).toEqual([statSync(ionicons).size]);
  });
});
