import { settingKey } from '../planning';
import type { Resource, Step } from '../schedule';

/** A step's need for one resource. It is `granted` once nothing running or ahead is in its way. */
export type Claim = {
  step: Step;
  resourceId: string;
  amount: number;
  setting: string | undefined;
  state: 'waiting' | 'granted' | 'inUse';
};

export function claimsOf(step: Step): Claim[] {
  // As in the plan, a milestone holds nothing.
  if (step.durationSec === 0) return [];
  return step.resources.map(({ resourceId, amount, setting }) => ({
    step,
    resourceId,
    amount,
    setting: settingKey(setting),
    state: 'waiting',
  }));
}

export function fitsBeside(claim: Claim, others: readonly Claim[], capacity: number): boolean {
  return claim.amount + totalAmount(others) <= capacity && !settingClashes(claim, others);
}

function totalAmount(claims: readonly Claim[]): number {
  return claims.reduce((sum, claim) => sum + claim.amount, 0);
}

function settingClashes({ setting }: Claim, others: readonly Claim[]): boolean {
  if (setting === undefined) return false;
  return others.some((other) => other.setting !== undefined && other.setting !== setting);
}

/** The unfinished steps that need one resource, in their fixed turns. */
export class ResourceQueue {
  readonly resource: Resource;
  holders: Claim[] = [];
  readonly waiting: Claim[] = [];

  constructor(resource: Resource) {
    this.resource = resource;
  }

  /** Grants, and returns, the claims that fit beside the holders and everyone waiting ahead. */
  grantTurns(): Claim[] {
    const granted: Claim[] = [];
    const passedOver: Claim[] = [];
    let amount = totalAmount(this.holders);
    for (const claim of this.waiting) {
      amount += claim.amount;
      if (amount > this.resource.capacity) break;
      if (settingClashes(claim, this.holders) || settingClashes(claim, passedOver)) {
        passedOver.push(claim);
      } else {
        claim.state = 'granted';
        this.holders.push(claim);
        granted.push(claim);
      }
    }
    this.waiting.splice(0, granted.length + passedOver.length, ...passedOver);
    return granted;
  }

  /** A claim that is taken out of turn goes ahead of every step that hasn't started. */
  take(claim: Claim): void {
    const outOfTurn = claim.state === 'waiting';
    claim.state = 'inUse';
    if (!outOfTurn) return;

    const overtaken = this.holders.filter((holder) => holder.state === 'granted');
    for (const holder of overtaken) holder.state = 'waiting';
    this.holders = [...this.holders.filter((holder) => holder.state === 'inUse'), claim];
    this.waiting.splice(this.waiting.indexOf(claim), 1);
    this.waiting.unshift(...overtaken);
    this.grantTurns();
  }

  remove(claim: Claim): void {
    const claims = claim.state === 'waiting' ? this.waiting : this.holders;
    claims.splice(claims.indexOf(claim), 1);
  }
}
