import type { Schedule } from './schema';
import { type ParsedSchedule, parseSchedule } from './validate';

/** Above a schedule's own limit, because indenting a file makes it several times larger. */
export const MAX_FILE_BYTES = 5_000_000;

// Within the 255 bytes that file systems allow, whatever the script.
const MAX_NAME_CHARS = 60;

export function toScheduleFile(schedule: Schedule): { name: string; text: string } {
  const words = schedule.title.slice(0, MAX_NAME_CHARS).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return {
    name: `${words?.join(' ') ?? 'Schedule'}.json`,
    text: `${JSON.stringify(schedule, undefined, 2)}\n`,
  };
}

/** For text that isn't JSON, gives the parser's own account of the fault. */
export function parseScheduleFile(text: string): ParsedSchedule | { syntaxError: string } {
  let content: unknown;
  try {
    // Trimming drops a byte order mark too. Other programs write null for a field left out.
    content = JSON.parse(text.trim(), (_key, value: unknown) => value ?? undefined);
  } catch (error) {
    return { syntaxError: error instanceof Error ? error.message : String(error) };
  }
  return parseSchedule(content);
}
