import { type DestinationStream, type Level, type Logger, pino } from 'pino';

export function createLog(level: Level, destination?: DestinationStream): Logger {
  // An error's other fields can quote what was sent, such as the row that broke a constraint.
  const serializers = { err: ({ message, stack }: Error) => ({ message, stack }) };
  return pino({ level, serializers }, destination);
}
