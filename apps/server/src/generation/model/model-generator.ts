import type { Logger } from 'pino';
import { z } from 'zod';
import type { Brief, ScheduleGenerator } from '../generator';
import { answerSchema, readAnswer } from './answer';
import { messagesFor } from './messages';

export type Model = { url: string; name: string };

const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: { name: 'schedule', strict: true, schema: z.toJSONSchema(answerSchema) },
};

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** Asks the operator's language model. When that is down or too slow, `fallback` answers. */
export function modelGenerator(
  model: Model,
  fallback: ScheduleGenerator,
  log: Logger
): ScheduleGenerator {
  return {
    draft: (brief) =>
      askModel(model, brief).then(readAnswer, (err: unknown) => {
        log.warn({ err }, "The language model didn't answer");
        return fallback.draft(brief);
      }),
  };
}

async function askModel({ url, name }: Model, brief: Brief): Promise<string> {
  const response = await fetch(chatCompletionsUrl(url), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      model: name,
      messages: messagesFor(brief),
      response_format: RESPONSE_FORMAT,
      temperature: 0,
      stream: false,
    }),
    signal: brief.deadline,
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Its server replied with status ${response.status}`);
  return completionSchema.parse(JSON.parse(body)).choices[0].message.content;
}

/** The servers' own docs give their address with and without the route. */
function chatCompletionsUrl(url: string): string {
  return url.replace(/(\/v1(\/chat\/completions)?)?\/?$/, '/v1/chat/completions');
}
