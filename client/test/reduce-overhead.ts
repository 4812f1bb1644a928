/** Removes work that React and React Native do for each element in Jest, and that no test observes. */
const ReactNative = jest.requireActual('react-native');

// React captures a stack trace for 10,000 elements per second of this clock.
performance.now = () => 0;
Error.stackTraceLimit = 5;

// Each export is a getter that calls require(), which is slow in Jest.
const descriptors = Object.getOwnPropertyDescriptors(ReactNative);
for (const [name, { get }] of Object.entries(descriptors)) {
  if (!get) continue;
  let value;
  Object.defineProperty(ReactNative, name, { get: () => (value ??= get()) });
}

// The preset's jest.fn would record a call for each render of each component.
Object.defineProperty(ReactNative, 'useColorScheme', { value: () => 'light' });
