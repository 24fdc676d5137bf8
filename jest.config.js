const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
];

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Global lookups in the sandbox make per-sample loops about 30 times slower.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
    {
      displayName: 'react-native',
      preset: 'react-native',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      ],
    },
  ],
};
