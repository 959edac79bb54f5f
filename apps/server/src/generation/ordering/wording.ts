import type { Clause } from '../clauses/clause';
import { COUNT } from '../marks/marks';
import type { Task } from '../request';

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

  isBefore(a: Clause, b: Clause): boolean {
    return this.clauses.indexOf(a) < this.clauses.indexOf(b);
  }

  private clausesInto(task: Task): Clause[] {
    const previous = this.tasks[this.tasks.indexOf(task) - 1];
    const from = previous ? this.clauses.indexOf(previous.clause) + 1 : 0;
    return this.clauses.slice(from, this.clauses.indexOf(task.clause) + 1);
  }
}
