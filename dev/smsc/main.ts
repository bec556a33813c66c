/**
 * Runs the simulator as a process, for the server's tests:
 * `node --import tsx dev/smsc/main.ts --log FILE [--port N] [--tls-pem FILE]`.
 * It prints its ports as one JSON line, and appends what it receives to the log as JSON lines.
 */
import { once } from 'node:events';
import { appendFileSync, readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import type { SmscBehavior } from './behavior';
import { startSmsc, type Smsc } from './startSmsc';

function createControlServer(smsc: Smsc): Server {
  return createServer(async (request, response) => {
    if (request.url === '/behavior') smsc.setBehavior((await json(request)) as SmscBehavior);
    else if (request.url === '/release') smsc.releaseHeld();
    else if (request.url === '/drop') smsc.dropConnections();
    else response.statusCode = 404;
    response.end();
  });
}

async function runSimulator(): Promise<void> {
  const { values } = parseArgs({
    options: { log: { type: 'string' }, port: { type: 'string' }, 'tls-pem': { type: 'string' } },
  });
  const logPath = values.log;
  if (!logPath) throw new Error('--log is required.');
  // Synchronous, so that an entry is on disk before the client gets its response.
  const logEntry = (entry: object): void => appendFileSync(logPath, `${JSON.stringify(entry)}\n`);
  const pem = values['tls-pem'] && readFileSync(values['tls-pem'], 'utf8');

  const smsc = await startSmsc({
    port: Number(values.port ?? 0),
    tls: pem ? { key: pem, cert: pem } : undefined,
    onMessage: (message) => logEntry({ type: 'message', ...message }),
    onReceiptAcknowledged: (id) => logEntry({ type: 'acknowledgement', id }),
  });
  const controlServer = createControlServer(smsc);
  await once(controlServer.listen(0, '127.0.0.1'), 'listening');
  const controlPort = (controlServer.address() as AddressInfo).port;
  console.log(JSON.stringify({ port: smsc.port, controlPort }));
}

void runSimulator();
