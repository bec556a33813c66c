/** Runs pytest with the addresses from .env. Arguments are passed on. */
import { spawnSync } from 'node:child_process';

import { MYSQL_URL, REDIS_URL, SERVER_DIRECTORY } from '../stack/environment';
import { findPython } from '../stack/processes';
import { checkServices } from '../stack/services';
import { runCommand } from '../stack/teardown';

runCommand(async () => {
  await checkServices();
  // Schemathesis gives all its tests one node id, and --dist=loadscope would run only one of them.
  const args = [
    '-m',
    'pytest',
    '--numprocesses=auto',
    '--dist=worksteal',
    ...process.argv.slice(2),
  ];
  const { status } = spawnSync(await findPython(), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, MYSQL_URL, REDIS_URL },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
