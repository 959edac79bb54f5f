import type { Entry } from '../catalog/entry';
import { buildDraft } from './building/build-draft';
import { createEntryFinder } from './choosing/entry-finder';
import type { Attempt, ScheduleGenerator } from './generator';
import { readRequest } from './reading/read-request';
import type { Remarks } from './request';
import { anyOf, pattern } from './words/pattern';

/** A question or an errand is refused, though it may name a dish, unless it is about timing. */
const OTHER_BUSINESS = pattern`^${anyOf(`who where why which is are what's what-is what-are tell-me
  write translate explain how-many how-much buy book(?!-club|-group) order`)}`;
const ABOUT_TIMING = pattern`\d|${anyOf('plan schedule time timings? timeline start ready minutes? hours? tonight')}`;

const NOT_UNDERSTOOD: Attempt = { ok: false, faults: ['The prompt names nothing to do.'] };

/** Reads a prompt by rules, and builds from the user's own steps and the catalogue's. */
export function builtInGenerator(catalog: Entry[]): ScheduleGenerator {
  const finder = createEntryFinder(catalog);
  return {
    async draft({ prompt }) {
      if (OTHER_BUSINESS.test(prompt) && !ABOUT_TIMING.test(prompt)) return NOT_UNDERSTOOD;
      const remarks: Remarks = { assumptions: [], unrecognised: [] };
      const request = readRequest(prompt, finder, remarks);
      return request.tasks.length > 0 ? buildDraft(request, remarks) : NOT_UNDERSTOOD;
    },
  };
}
