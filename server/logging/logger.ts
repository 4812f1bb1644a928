import { destination, pino, stdTimeFunctions, type Logger } from 'pino';
import { redactError } from '../services/errors';

/** While standard output cannot be written, lines beyond this size are dropped. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Returns the logger of the process, which also gets an uncaught error before the exit with code 1. */
export function startProcessLog(): Logger {
  const output = destination({ sync: true, maxLength: MAX_BUFFERED_BYTES });
  // Without a listener, a full disk under the log would end the process.
  output.on('error', () => undefined);
  const logger = pino(
    {
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
    },
    output,
  );

  process.on('uncaughtException', (error) => {
    logger.fatal({ stack: redactError(error).stack }, 'uncaught error');
    process.exit(1);
  });
  return logger;
}
