import type { Logger } from 'pino';
import type { Entry } from '../catalog/entry';
import type { Settings } from '../settings';
import { builtInGenerator } from './built-in-generator';
import type { ScheduleGenerator } from './generator';
import { modelGenerator } from './model/model-generator';

/** The operator's language model if the settings name one, and otherwise the built-in generator. */
export function createGenerator(
  { MODEL_URL: url, MODEL_NAME: name }: Settings,
  catalog: Entry[],
  log: Logger
): ScheduleGenerator {
  const builtIn = builtInGenerator(catalog);
  return url && name ? modelGenerator({ url, name }, builtIn, log) : builtIn;
}
