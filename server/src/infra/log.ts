import pino, { type DestinationStream, type Logger } from 'pino';
import { MB, SECOND } from '@rental/domain';

/** Database and mail errors quote the values that they refused, so a log keeps no such message. */
function describeError(error: Error & { code?: string; severity?: string; response?: string }) {
  const quotesValues = error.severity !== undefined || error.response !== undefined;
  return {
    type: error.name,
    code: error.code,
    message: quotesValues ? undefined : error.message,
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  };
}

/** Writes many lines at a time. If nothing reads them, it drops lines rather than fill the memory. */
const bufferedOutput = (): DestinationStream =>
  pino.destination({ sync: false, minLength: 8192, periodicFlush: SECOND / 2, maxLength: 16 * MB });

export const createLog = (level: string, destination = bufferedOutput()): Logger =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
