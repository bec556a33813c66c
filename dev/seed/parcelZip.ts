import path from 'node:path';

import { findPython, runProgram } from '../stack/processes';

/** A rectangular parcel. By default: 3,000 m² of 벼 at 죽산리 412-n, 박순자, 010-1234-4821. */
export type ParcelRow = {
  areaM2?: number;
  parcelNo?: string;
  address?: string;
  ownerName?: string;
  ownerPhone?: string;
  crop?: string;
};

export type ParcelZipOptions = {
  /** A number of irregular paddies, or explicit rows. */
  parcels: number | ParcelRow[];
  /** Selects one of three locations for generated paddies. */
  townshipIndex?: number;
  /** The system that the .prj declares, or null for no .prj. Coordinates stay in EPSG:5174. */
  prjEpsg?: number | null;
};

/** Where the first explicit row lies, whatever its area. */
export const FIRST_ROW_CENTROID = { lat: 35.7953649, lng: 126.8460277 };

export async function writeParcelZip(
  outputPath: string,
  { parcels, townshipIndex = 0, prjEpsg = 5174 }: ParcelZipOptions,
): Promise<string> {
  await runProgram(await findPython(), [
    path.join(__dirname, 'generate_zip.py'),
    outputPath,
    typeof parcels === 'number' ? `--count=${parcels}` : `--rows=${JSON.stringify(parcels)}`,
    `--township-index=${townshipIndex}`,
    `--prj-epsg=${prjEpsg ?? 0}`,
  ]);
  return outputPath;
}
