import { EXAMPLE_PROMPTS, generateRequestSchema } from '@meanwhile/contracts';

/** As the request's schema counts: without the spaces at either end, and an emoji as one. */
export function countChars(prompt: string): number {
  return Array.from(prompt.trim()).length;
}

export function isSendable(prompt: string): boolean {
  return generateRequestSchema.safeParse({ prompt }).success;
}

/** Whether losing this prompt would lose anything that the user wrote. */
export function isOwnWriting(prompt: string): boolean {
  return prompt.trim() !== '' && !EXAMPLE_PROMPTS.some((example) => example === prompt);
}
