import type { Category } from '@meanwhile/core';
import { type Clause, MEANWHILE } from '../clauses/clause';
import { COUNT } from '../marks/marks';
import type { Repeat, Task } from '../request';

export type Setting = {
  category: Category;
  /** The prompt asks for everything to finish at once. */
  together: boolean;
  /** It speaks of a meal, or of a time to eat. */
  isMeal: boolean;
  /** It names helpers or equipment to share the work between. */
  isShared: boolean;
  repeats: Repeat[];
};

/** What the prompt says between one task and the next, headings and counts included. */
export class Wording {
  constructor(
    readonly clauses: Clause[],
    readonly tasks: Task[]
  ) {}

  leadOf(task: Task): string {
    const clauses = this.clausesInto(task);
    return clauses.length > 0 ? clauses.map(({ lead }) => lead).join(' ') : 'and';
  }

  hasCount(task: Task): boolean {
    return this.clausesInto(task).some(({ text }) => COUNT.test(text));
  }

  opensAside(task: Task): boolean {
    return MEANWHILE.test(this.leadOf(task)) || task.clause.relation?.kind === 'during';
  }

  /** A wait that runs beside a step is there only to time the one thing after it. */
  isTimer(task: Task): boolean {
    return task.name === 'Wait' && this.opensAside(task);
  }

  isBefore(a: Clause, b: Clause): boolean {
    return this.clauses.indexOf(a) < this.clauses.indexOf(b);
  }

  private clausesInto(task: Task): Clause[] {
    const previous = this.tasks[this.tasks.indexOf(task) - 1];
    const from = previous ? this.clauses.indexOf(previous.clause) + 1 : 0;
    return this.clauses.slice(from, this.clauses.indexOf(task.clause) + 1);
  }
}
