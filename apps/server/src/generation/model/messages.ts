import { LIMITS } from '@meanwhile/core';
import type { Brief } from '../generator';

export type Message = { role: 'system' | 'user'; content: string };

// The servers hold the model to the JSON schema without showing it, so the fields are told here.
const INSTRUCTIONS = `Turn the user's description of a process into steps, and answer in JSON.
A planner works out when each step starts, so give only lengths, order and equipment.

- title: a few words. category: cooking, lab, workout, event or other.
- timing: "together" if everything should finish at once, as a meal should; otherwise "asap".
- anchor: the start or finish time that the user names, as 24-hour "HH:MM"; otherwise null.
  A meal's time is its finish, and an event's time is its start.
- equipment: what steps compete for, with how many steps it serves at once as its capacity.
  One person's whole attention is "Hands".
- steps: at most ${LIMITS.steps}, on at most ${LIMITS.tracks} tracks, with rounds written out. Each has
  a short unique key, a name, a track (one for each dish, sample or person), its length in seconds,
  variable (true if it ends when it looks done), after (the keys of the steps that it waits for)
  and uses (equipment, with a setting such as "180 °C", or null).
- assumptions: a sentence for each thing that you decided for the user.
- unrecognised: the user's words that you left out.

Keep the user's own steps and lengths exactly, and add nothing to them. Never invent a lab
parameter. Never shorten cooking to meet a time. If no process is described, give no steps.`;

export function messagesFor({ prompt, faults }: Brief): Message[] {
  const correction = ['\n\nYour last answer was refused. Avoid these faults:', ...faults];
  return [
    { role: 'system', content: INSTRUCTIONS + (faults.length > 0 ? correction.join('\n') : '') },
    { role: 'user', content: prompt },
  ];
}
