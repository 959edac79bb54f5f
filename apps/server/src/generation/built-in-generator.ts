import type { Entry } from '../catalog/entry';
import { buildDraft } from './building/build-draft';
import { createEntryFinder } from './choosing/entry-finder';
import type { Attempt, ScheduleGenerator } from './generator';
import { readRequest } from './reading/read-request';
import type { Remarks } from './request';

/** A question or a request for something else, though it may name a dish. */
const OFF_TOPIC =
  /^(?:who|where|why|which|is|are|what(?:'s| is| are| was)|tell me|write|translate|explain|how (?:many|much))\b(?!.*\b(?:plan|schedule|time|timings?|timeline|order|start|ready|min(?:ute)?s?|hours?|\d+[hm])\b)/is;

const NOT_UNDERSTOOD: Attempt = { ok: false, faults: ['The prompt names nothing to do.'] };

/** Reads a prompt by rules, and builds from the user's own steps and the catalogue's. */
export function builtInGenerator(catalog: Entry[]): ScheduleGenerator {
  const finder = createEntryFinder(catalog);
  return {
    async draft({ prompt }) {
      if (OFF_TOPIC.test(prompt)) return NOT_UNDERSTOOD;
      const remarks: Remarks = { assumptions: [], unrecognised: [] };
      const request = readRequest(prompt, finder, remarks);
      return request.tasks.length > 0 ? buildDraft(request, remarks) : NOT_UNDERSTOOD;
    },
  };
}
