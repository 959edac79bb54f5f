import { randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@meanwhile/contracts';
import { hmac } from '../hmac';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import type { Mail } from './mailer';
import { type Caller, createSignInLimit } from './sign-in-limits';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;

/** Replaces the address's code. It never asks whether the address has an account. */
export async function sendCode(services: Services, caller: Caller): Promise<void> {
  const { database, settings, sendMail, log } = services;
  const sends = createSignInLimit(services, 'codeSends');
  await sends.take(caller);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await sendMail(codeMail(caller.email, code));
  } catch (error) {
    // A mail server's refusal quotes the recipient.
    const reason = String(error).replaceAll(caller.email, '[address]');
    log.error({ reason }, "A code couldn't be mailed");
    await sends.giveBack(caller);
    throw new Refusal('unavailable', "The code couldn't be mailed.");
  }

  await database.query(
    `insert into email_codes (email, code_hmac, expires_at)
     values ($1, $2, now() + make_interval(mins => $3))
     on conflict (email) do update
       set code_hmac = excluded.code_hmac, expires_at = excluded.expires_at, tries = 0`,
    [caller.email, hmac(settings, caller.email + code), LIFETIME_MINUTES]
  );
}

/** Uses up the address's code, or throws. */
export async function redeemCode(services: Services, caller: Caller, code: string): Promise<void> {
  const failures = createSignInLimit(services, 'codeFailures');
  await failures.take(caller);
  if (!(await tryCode(services, caller.email, code))) {
    throw new Refusal('wrongCode', 'The code is wrong or has expired.');
  }
  await failures.giveBack(caller);
}

// One statement counts the try and, if it is right, spends the rest, so no two tries can race.
async function tryCode(
  { database, settings }: Services,
  email: string,
  code: string
): Promise<boolean> {
  const { rows } = await database.query<{ matches: boolean }>(
    `update email_codes
     set tries = case when code_hmac = $2 then $3 else tries + 1 end
     where email = $1 and tries < $3 and expires_at > now()
     returning code_hmac = $2 as matches`,
    [email, hmac(settings, email + code), MAX_TRIES]
  );
  return rows[0]?.matches ?? false;
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Meanwhile code`,
    text: [
      `Enter ${code} in Meanwhile to continue.`,
      `It works once, within ${LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this message.",
    ].join('\n\n'),
  };
}
