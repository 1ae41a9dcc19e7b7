const shippedAsModules = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'standard-navigation',
  'uuid',
  '@sindresorhus',
]
const transformIgnorePatterns = [`/node_modules/(?!(${shippedAsModules.join('|')}))`]

const phone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$']
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'mobile',
    // Items are laid out alike on both platforms, so the long sweep through all of them runs on one.
    testMatch: [`<rootDir>/src/**/*.${platform === 'android' ? '{test,sweep}' : 'test'}.{ts,tsx}`],
    globalSetup: require.resolve('./tools/layout/globalSetup.cjs'),
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/empty.ts', '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.(pdf|mp3)$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
      // Metro handles the app's import() calls, and Jest does not.
      '/mobile/src/.+\\.tsx?$': [babelJest, { ...babelOptions, plugins: ['dynamic-import-node'] }],
      ...preset.transform,
    },
    transformIgnorePatterns,
  }
}

module.exports = {
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{packages,tools,bin}/**/*.test.ts'],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          { presets: ['babel-preset-expo'], caller: { name: 'jest', platform: 'web', isServer: true } },
        ],
      },
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
}
