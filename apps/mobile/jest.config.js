const { getAndroidPreset, getIOSPreset, withWatchPlugins } = require('jest-expo/config');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const APP_SOURCE_PATTERN = '^(?!.*(node_modules|mobile/test/|\\.test\\.)).*\\.tsx?$';

function createProject(displayName, preset) {
  const [babelJestPath, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const compilerCaller = { ...babelOptions.caller, supportsReactCompiler: true };
  const [packagesPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      // As in Metro, the React Compiler runs on the app's source and not on its dependencies.
      [APP_SOURCE_PATTERN]: [babelJestPath, { ...babelOptions, caller: compilerCaller }],
      ...preset.transform,
    },
    // uuid ships only ES modules, so it needs the transform too.
    transformIgnorePatterns: [`${packagesPattern}(?!uuid/)`, ...otherIgnorePatterns],
    // A real periodic sync timer would keep Jest from exiting.
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = withWatchPlugins({
  projects: [createProject('ios', getIOSPreset()), createProject('android', getAndroidPreset())],
  // With a cold cache, a file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
});
