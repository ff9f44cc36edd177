/** Packages that ship only as ES modules, which Jest has to compile. */
const ES_MODULES = ['uuid', 'image-dimensions', 'fflate', 'cbor2', '@cto.af'];

/** Android shares most of its code with iOS, so only the long command runs it through every file. */
const files = (platform) =>
  platform === 'ios' || process.env.LONG ? '*' : '{routes,standby,binaryFrames}';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [`<rootDir>/test/native/${files(platform)}.test.{ts,tsx}`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/support/phone.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/eachFile.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
  };
}

module.exports = { testTimeout: 180_000, projects: ['ios', 'android'].map(project) };
