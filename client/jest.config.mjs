function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Metro loads this library's source on a phone.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$':
        'react-native-draggable-flatlist/src',
    },
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for compiling React Native.
  testTimeout: 120_000,
  // A worker keeps some memory from every file, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1GB',
};
