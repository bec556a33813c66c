/** Usage: npm run dev -- [--lan] [--reset] */
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { TEST_PASSWORD } from '../client/accounts';
import { writeParcelZip } from '../seed/parcelZip';
import { MAIN_PARCEL_COUNT, seedTeam, TEST_LOGINS } from '../seed/seedTeam';
import { LOCAL_DIRECTORY, LOOPBACK_HOST } from '../stack/environment';
import { findPython } from '../stack/processes';
import { checkServices, deleteRedisKeys, queryMysql } from '../stack/services';
import { startStack } from '../stack/stack';
import { runCommand } from '../stack/teardown';
import { startMetro } from './metro';
import { checkPortsAreFree, findLanAddress } from './network';

const STACK_NAME = 'skydure_development';
const STATE_DIRECTORY = path.join(LOCAL_DIRECTORY, 'development');
const SAMPLE_ZIP_PATH = path.join(LOCAL_DIRECTORY, 'sample-parcels.zip');
const PORTS = { api: 8000, phone: 8081, preview: 8082 };

/** The secret is random because --lan exposes the API, and stored so that tokens outlive a restart. */
function loadSigningSecret(): string {
  const secretPath = path.join(STATE_DIRECTORY, 'signing-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

async function deleteState(): Promise<void> {
  await queryMysql('DROP DATABASE IF EXISTS ??', { values: [STACK_NAME] });
  await deleteRedisKeys(`${STACK_NAME}:`);
  rmSync(STATE_DIRECTORY, { recursive: true, force: true });
}

function printSummary(host: string): void {
  const rows = [
    ['Browser preview', `http://localhost:${PORTS.preview}`],
    ['Metro (phone)', `http://${host === LOOPBACK_HOST ? 'localhost' : host}:${PORTS.phone}`],
    ['API', `http://${host}:${PORTS.api} (reference at /docs)`],
    ['Sample zip', path.relative(process.cwd(), SAMPLE_ZIP_PATH)],
    ...Object.entries(TEST_LOGINS).map(([role, { email }]) => [`Login: ${role}`, email]),
    ['Password', TEST_PASSWORD],
  ];
  console.log(`\n${rows.map(([label, value]) => `  ${label!.padEnd(22)}${value}`).join('\n')}\n`);
  console.log('Texts and mails appear below. Ctrl-C stops everything.\n');
}

runCommand(async (teardown) => {
  const { values } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const host = values.lan ? findLanAddress() : LOOPBACK_HOST;
  await findPython();
  await checkServices();
  await checkPortsAreFree(Object.values(PORTS));
  if (values.reset) {
    await deleteState();
  }

  const databases = await queryMysql(
    'SELECT 1 FROM information_schema.schemata WHERE schema_name = ?',
    { values: [STACK_NAME] },
  );
  let isSeeded = databases.length > 0;
  // An interrupted seed is discarded, so that the next start repeats it.
  teardown.add(() => isSeeded || deleteState());
  const printOutput = (line: string): void => void (teardown.hasStarted || console.log(line));
  const printReceived = (line: string): void => void (isSeeded && console.log(line));

  console.log('Starting the server');
  const stack = await startStack(
    {
      name: STACK_NAME,
      directory: STATE_DIRECTORY,
      apiHost: values.lan ? '0.0.0.0' : LOOPBACK_HOST,
      apiPorts: [PORTS.api],
      settings: { SIGNING_SECRET: loadSigningSecret() },
      onOutput: printOutput,
      onMail: ({ to, subject, text }) => printReceived(`[mail to ${to}] ${subject}\n${text}`),
      onMessage: ({ to, body }) => printReceived(`[text to ${to}] ${body}`),
    },
    teardown,
  );
  if (!isSeeded) {
    console.log('Seeding the development team');
    await seedTeam(stack);
    isSeeded = true;
  }
  // It extends the seeded project, so it suits both a new project and a re-upload.
  await writeParcelZip(SAMPLE_ZIP_PATH, { parcels: MAIN_PARCEL_COUNT + 30 });

  console.log('Starting Metro');
  const metroOptions = { apiUrl: `http://${host}:${PORTS.api}`, onOutput: printOutput };
  const bundlers = await Promise.all([
    startMetro(
      { ...metroOptions, target: 'phone', port: PORTS.phone, isLan: Boolean(values.lan) },
      teardown,
    ),
    startMetro({ ...metroOptions, target: 'preview', port: PORTS.preview, isLan: false }, teardown),
  ]);
  printSummary(host);
  await Promise.race([...stack.processes, ...bundlers].map(({ failure }) => failure));
});
