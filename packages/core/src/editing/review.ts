import { canPlan, type Plan, planSchedule } from '../planning';
import { findProblems, type Problem, type Schedule } from '../schedule';

/** A draft with what is wrong with it, and its plan if it has one. */
export type Review = { schedule: Schedule; problems: Problem[]; plan?: Plan };

export function reviewDraft(schedule: Schedule): Review {
  const problems = findProblems(schedule);
  return { schedule, problems, plan: canPlan(problems) ? planSchedule(schedule) : undefined };
}

/** The problems that concern one step, track or resource. */
export function problemsOf(problems: Problem[], itemId: string): Problem[] {
  return problems.filter((problem) => problem.items.some((item) => item.id === itemId));
}
