import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listen } from './listen';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox() {
  const received: { recipients: string[]; source: string }[] = [];
  const refused = new Set<string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      done(refused.has(address) ? new Error(`<${address}>: Recipient address rejected`) : null);
    },
    onData(stream, { envelope }, done) {
      text(stream).then((source) => {
        received.push({ recipients: envelope.rcptTo.map(({ address }) => address), source });
        done();
      }, done);
    },
  });

  const messagesTo = (email: string) =>
    received.filter(({ recipients }) => recipients.includes(email)).map(({ source }) => source);

  function lastCodeFor(email: string) {
    const code = /^Subject:.*\b(\d{6})\b/m.exec(messagesTo(email).at(-1) ?? '')?.[1];
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }

  return {
    url: `smtp://${await listen(smtp.server)}`,
    messagesTo,
    lastCodeFor,
    refuse: (email: string) => refused.add(email),
    onNextConnection: (listener: () => void) => smtp.server.once('connection', listener),
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
