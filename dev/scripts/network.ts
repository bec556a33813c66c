import { networkInterfaces } from 'node:os';

import getPort from 'get-port';

import { PrerequisiteError } from '../stack/environment';

export function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) {
    throw new PrerequisiteError('--lan needs a network interface with an IPv4 address.');
  }
  return address;
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    if ((await getPort({ port })) !== port) {
      throw new PrerequisiteError(`Port ${port} is in use. Stop the program that listens on it.`);
    }
  }
}
