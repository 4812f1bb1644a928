export default {
  presets: [
    [
      'babel-preset-expo',
      {
        // A file loads only the screens that it opens. The testing library
        // registers Jest hooks as it loads, which is an error inside a test.
        lazyImports: (specifier) =>
          specifier !== '@testing-library/react-native',
        // Reanimated's mock calls a worklet as a plain function.
        reanimated: false,
        decorators: false,
      },
    ],
  ],
};
