import { pino, type DestinationStream, type Logger } from 'pino';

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

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
