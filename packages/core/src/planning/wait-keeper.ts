import type { Board, Holds } from './board';
import { type Link, type Task, waitSec } from './task';

/** How often holding back may fail to help one task before its wait counts as impossible. */
const MOST_SETBACKS = 3;
/** Keeps a hopeless wait from using up the moves that the others need. */
const MOST_MOVES_PER_WAIT = 200;

/** Rearranges a board so that tasks wait no longer than they may, where that can be done. */
export class WaitKeeper {
  private readonly board: Board;
  private readonly givenUp = new Set<Link>();
  private readonly mostMoves: number;
  private moves = 0;
  private giveUpAfterMoves = 0;

  /** `mostMoves` bounds the time that any tangle of waits takes. A move places one task again. */
  constructor(board: Board, mostMoves: number) {
    this.board = board;
    this.mostMoves = mostMoves;
  }

  /** Meets the waits of the task placed last, without breaking any that are met already. */
  meetWaitsOf(task: Task): void {
    // They are taken up one by one, so that an impossible wait doesn't sink the others.
    const missed = this.missedWaitsOf(task);
    for (const link of missed) this.givenUp.add(link);
    for (const link of missed) {
      if (this.moves > this.mostMoves) return;
      this.giveUpAfterMoves = this.moves + MOST_MOVES_PER_WAIT;
      this.givenUp.delete(link);
      if (!this.rearrangeFor(task)) this.givenUp.add(link);
    }
  }

  /** Tries holding back, then letting the task jump the queue. If both fail, nothing changes. */
  private rearrangeFor(task: Task): boolean {
    const { board } = this;
    const before = { order: [...board.placed], holds: new Map(board.holds) };
    if (this.placeAgain(board.liftFrom(board.placed.lastIndexOf(task)))) return true;
    if (this.placeAgain(withPriorityFor(task, this.liftChangesSince(before)))) return true;
    for (const lifted of this.liftChangesSince(before)) board.place(lifted);
    return false;
  }

  /** Delays the dependencies of the task placed last until it follows each closely enough. */
  private holdBackFor(task: Task): boolean {
    const { board } = this;
    let setbacks = 0;
    let missed = this.missedWaitsOf(task);
    while (missed.length > 0 && setbacks < MOST_SETBACKS) {
      for (const link of missed) {
        board.holds.set(link.task, link.task.startSec + waitSec(task, link) - link.maxWaitSec);
      }
      const firstHeld = Math.min(...missed.map((link) => board.placed.lastIndexOf(link.task)));
      if (!this.placeAgain(board.liftFrom(firstHeld).slice(0, -1))) return false;
      board.place(task);

      // If all went just where they were sent and it wasn't enough, the obstacle moved with them.
      if (missed.every((link) => link.task.startSec === board.holds.get(link.task))) setbacks += 1;
      missed = this.missedWaitsOf(task);
    }
    return missed.length === 0;
  }

  private placeAgain(tasks: Task[]): boolean {
    for (const task of tasks) {
      this.moves += 1;
      this.board.place(task);
      if (this.moves > this.giveUpAfterMoves || !this.holdBackFor(task)) return false;
    }
    return true;
  }

  /** Goes back to earlier holds, and returns the tasks that must be placed again, as they were. */
  private liftChangesSince({ order, holds }: { order: Task[]; holds: Holds }): Task[] {
    const { board } = this;
    const firstChanged = order.findIndex(
      (task, position) =>
        board.placed[position] !== task || board.holds.get(task) !== holds.get(task)
    );
    board.liftFrom(firstChanged);
    board.holds = new Map(holds);
    return order.slice(firstChanged);
  }

  private missedWaitsOf(task: Task): Link[] {
    return task.dependencies.filter(
      (link) => waitSec(task, link) > link.maxWaitSec && !this.givenUp.has(link)
    );
  }
}

/** The same order, but with this task and all that it depends on ahead of the rest. */
function withPriorityFor(task: Task, order: Task[]): Task[] {
  const urgent = new Set([task]);
  for (const later of [...order].reverse()) {
    if (urgent.has(later)) later.dependencies.forEach((link) => urgent.add(link.task));
  }
  return [
    ...order.filter((other) => urgent.has(other)),
    ...order.filter((other) => !urgent.has(other)),
  ];
}
