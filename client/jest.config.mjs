import expoPreset from 'jest-expo/jest-preset.js';

/** iOS runs every test. Android repeats the acceptance checks and the tests of code that reads `Platform`. */
const ANDROID_TESTS = [
  'test/acceptance/*',
  'services/device/*',
  'services/haptics',
  // Switch and PushRegistration
  'app/notifications/*',
  // CalendarAppRows
  'app/calendar-feed/*',
  // useContactLinks
  'app/classes/actions/unreachable-list',
  // useHardwareBack
  'app/booking-form/new-booking',
  'app/schedule/week',
  'components/sheets/sheet-host',
  // Android's back through usePreventRemove
  'app/import-export/flow/use-leave-guards',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: './test/babel.config.mjs',
          caller: {
            name: 'metro',
            bundler: 'jest',
            engine: 'hermes',
            platform,
          },
        },
      ],
    },
    transformIgnorePatterns: [
      ...expoPreset.transformIgnorePatterns,
      '/lib/commonjs/.*\\.js$',
    ],
    // Metro loads this library's source on a phone.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$':
        'react-native-draggable-flatlist/src',
    },
    setupFilesAfterEnv: [
      '<rootDir>/test/reduce-overhead.ts',
      '<rootDir>/test/hermes-globals.ts',
      '<rootDir>/test/setup.ts',
      '<rootDir>/test/fail-on-console.ts',
    ],
    clearMocks: true,
    // Time passes only in the testing library's presses and polls, whatever the machine's speed.
    fakeTimers: {
      enableGlobally: true,
      doNotFake: [
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
        'performance',
      ],
    },
    // Reading a global is slow in Jest's sandbox.
    sandboxInjectedGlobals: [
      'Array',
      'JSON',
      'Map',
      'Math',
      'Number',
      'Object',
      'Set',
      'String',
    ],
  };
}

export default {
  projects: [
    createProject('ios'),
    {
      ...createProject('android'),
      testMatch: ANDROID_TESTS.map((path) => `<rootDir>/${path}.test.ts?(x)`),
    },
  ],
  // Jest's default on two cores is one worker.
  maxWorkers: '100%',
  // Imports are lazy, so with an empty cache the first test compiles React Native and the app.
  testTimeout: 300_000,
  // A worker keeps some memory from every file, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1GB',
};
