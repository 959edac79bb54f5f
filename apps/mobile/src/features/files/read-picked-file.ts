import { MAX_FILE_BYTES, parseScheduleFile, type Problem, type Schedule } from '@meanwhile/core';
import { t } from '../../i18n';
import { locateProblem } from '../../i18n/problems';
import { firstFew } from '../../i18n/wording';
import type { PickedFile } from '../../services/files';

export type FileReading = { schedule: Schedule } | { refusal: string };

export async function readPickedFile(file: PickedFile): Promise<FileReading> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    return { refusal: t('library.file.tooLarge', { megabytes: MAX_FILE_BYTES / 1_000_000 }) };
  }
  const text = await file.readText();
  if (text.trim() === '') return { refusal: t('library.file.empty') };
  const parsed = parseScheduleFile(text);
  if ('syntaxError' in parsed) return { refusal: t('library.file.notJson', parsed) };
  if (parsed.ok) return { schedule: parsed.schedule };
  if (parsed.problems.some(lacksSteps)) return { refusal: t('library.file.notSchedule') };
  return { refusal: firstFew(parsed.problems, locateProblem) };
}

function lacksSteps({ code, field, items }: Problem): boolean {
  return code === 'malformed' && items.length === 0 && (field === '' || field === 'steps');
}
