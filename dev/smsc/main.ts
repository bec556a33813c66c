/**
 * Runs the simulator as a process, for the server's tests:
 * `node --import tsx dev/smsc/main.ts --port N --control-port N --log FILE [--tls-pem FILE]`.
 * It takes commands over HTTP, and appends what it receives to the log as JSON lines.
 */
import { appendFileSync, readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import type { SmscBehavior } from './behavior';
import { startSmsc, type Smsc } from './startSmsc';

function createControlServer(smsc: Smsc): Server {
  return createServer(async (request, response) => {
    if (request.url === '/behavior') smsc.setBehavior((await json(request)) as SmscBehavior);
    else if (request.url === '/release') smsc.releaseHeld();
    else if (request.url === '/drop') smsc.dropConnections();
    else if (request.url === '/reset') smsc.reset();
    else response.statusCode = 404;
    response.end();
  });
}

async function runSimulator(): Promise<void> {
  const { values } = parseArgs({
    options: {
      log: { type: 'string' },
      port: { type: 'string' },
      'control-port': { type: 'string' },
      'tls-pem': { type: 'string' },
    },
  });
  const logPath = values.log;
  if (!logPath) throw new Error('--log is required.');
  // Synchronous, so that an entry is on disk before the client gets its response.
  const logEntry = (entry: object): void => appendFileSync(logPath, `${JSON.stringify(entry)}\n`);
  const pem = values['tls-pem'] && readFileSync(values['tls-pem'], 'utf8');

  const smsc = await startSmsc({
    port: Number(values.port),
    tls: pem ? { key: pem, cert: pem } : undefined,
    onMessage: (message) => logEntry({ type: 'message', ...message }),
    onReceiptAcknowledged: (id) => logEntry({ type: 'acknowledgement', id }),
  });
  createControlServer(smsc).listen(Number(values['control-port']), '127.0.0.1');
}

void runSimulator();
