import { pino, type DestinationStream, type Logger } from 'pino';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  // A PostgreSQL error's `detail` and `where` quote row values.
  return pino({ level, redact: ['err.detail', 'err.where'] }, destination);
}
