import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { to: string; subject: string; text: string };

type MailSink = { port: number; stop(): Promise<void> };

/** Starts an SMTP server on a free port that accepts every mail and forwards none. */
export async function startMailSink(
  host: string,
  onMail: (mail: ReceivedMail) => void,
): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          onMail({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`Mail sink: ${error.message}`));
  const listener = smtpServer.listen(0, host);
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
