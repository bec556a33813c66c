import { existsSync } from 'node:fs';
import path from 'node:path';

import { PrerequisiteError } from '../../dev/stack/environment';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => PROGRAM_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH || [...candidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) {
    throw new PrerequisiteError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.',
    );
  }
  return executablePath;
}
