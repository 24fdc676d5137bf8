/** A layer may import only the layers that follow it in this list. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services', 'storage', 'apis'],
  ['types'],
];

const toSourcePaths = directories => directories.map(name => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', '/ios/', '/android/', 'vendor/'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: toSourcePaths(['ui', 'design']),
            from: toSourcePaths(LAYERS.flat()),
            message: 'src/ui and src/design do not depend on the audio domain.',
          },
          {
            target: [...toSourcePaths(LAYERS.flat()), './App.tsx'],
            from: toSourcePaths(['native', 'specs']),
            message: 'Only index.js selects the native services.',
          },
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './__tests__', './e2e'],
            message: 'Release code does not import development code.',
          },
        ],
      },
    ],
  },
  overrides: [{files: ['*.mts'], parser: '@typescript-eslint/parser'}],
};
