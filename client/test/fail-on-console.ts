/** Fails a test that logs an error or a warning. A test that expects one mocks the method with `jest.spyOn`. */
import { format } from 'node:util';

/** react-native-draggable-flatlist 4.0.3 uses it, and React Native 0.86 still has it. */
const KNOWN_WARNING = /^InteractionManager has been deprecated/;

const loggedMessages: string[] = [];

for (const method of ['error', 'warn']) {
  console[method] = (...values) => {
    const message = format(...values);
    if (!KNOWN_WARNING.test(message)) {
      loggedMessages.push(`console.${method}: ${message}`);
    }
  };
}

// Throwing from the method itself would let React or a library catch the error.
afterEach(() => {
  const messages = loggedMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
