import { MAX_FILE_BYTES, parseScheduleFile, type Problem, type Schedule } from '@meanwhile/core';
import { t } from '../../i18n';
import { locateProblem } from '../../i18n/problems';
import type { PickedFile } from '../../services/files';

const PROBLEMS_SHOWN = 3;

export type FileReading = { schedule: Schedule } | { refusal: string };

export async function readPickedFile(file: PickedFile): Promise<FileReading> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    return { refusal: t('library.file.tooLarge', { megabytes: MAX_FILE_BYTES / 1_000_000 }) };
  }
  const parsed = parseScheduleFile(await file.readText());
  if (!parsed) return { refusal: t('library.file.notJson') };
  if (parsed.ok) return { schedule: parsed.schedule };
  if (parsed.problems.some(lacksSteps)) return { refusal: t('library.file.notSchedule') };
  return { refusal: parsed.problems.slice(0, PROBLEMS_SHOWN).map(locateProblem).join('\n') };
}

function lacksSteps({ code, field, items }: Problem): boolean {
  return code === 'malformed' && items.length === 0 && (field === '' || field === 'steps');
}
