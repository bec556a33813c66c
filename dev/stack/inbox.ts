/** What the mail sink and the SMS simulator received, in files that other processes can read. */
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ReceivedMail } from '../mail/mailSink';
import type { ReceivedMessage } from '../smsc/startSmsc';

type InboxItems = { mails: ReceivedMail; messages: ReceivedMessage };

export function appendToInbox<Kind extends keyof InboxItems>(
  directory: string,
  kind: Kind,
  item: InboxItems[Kind],
): void {
  appendFileSync(path.join(directory, `${kind}.jsonl`), `${JSON.stringify(item)}\n`);
}

export function readInbox<Kind extends keyof InboxItems>(
  directory: string,
  kind: Kind,
): InboxItems[Kind][] {
  const filePath = path.join(directory, `${kind}.jsonl`);
  const lines = existsSync(filePath) ? readFileSync(filePath, 'utf8').split('\n') : [];
  // The last element is empty, or a line that is still being written.
  return lines.slice(0, -1).map((line) => JSON.parse(line));
}
