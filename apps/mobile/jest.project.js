/** The app's tests under one platform's preset. */
module.exports = function jestProject(platform) {
  const { watchPlugins: _rootOnly, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babel] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    rootDir: __dirname,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
    transform: {
      ...preset.transform,
      // Without NativeWind's transform: class names do nothing in tests anyway.
      '\\.[jt]sx?$': [transformer, { ...babel, configFile: false, presets: ['babel-preset-expo'] }],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/../../packages/core/test/seed-properties.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/set-up.ts'],
  };
};
