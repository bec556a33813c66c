import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Project, ProjectValues } from '../../types/project';

export type ProjectFormValues = Required<ProjectValues>;

const DATE_FORMAT = 'YYYY-MM-DD';
const DEFAULT_DURATION_DAYS = 6;

export function createProjectSchema(
  t: TFunction<'projects'>,
): z.ZodType<ProjectFormValues, ProjectFormValues> {
  return z
    .object({
      name: z.string().trim().min(1, t('setup.nameRequired')),
      season: z.string().trim().min(1, t('setup.seasonRequired')),
      startDate: z.string(),
      endDate: z.string(),
      workTeamId: z.string().nullable(),
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      message: t('setup.dateOrder'),
    });
}

function getSeason(monthNumber: number): 'spring' | 'summer' | 'autumn' | 'winter' {
  if (monthNumber <= 2 || monthNumber === 12) return 'winter';
  if (monthNumber <= 5) return 'spring';
  return monthNumber <= 8 ? 'summer' : 'autumn';
}

export function createDefaultValues(
  t: TFunction<'projects'>,
  currentTimeMs: number,
): ProjectFormValues {
  const today = dayjs(currentTimeMs);
  return {
    name: '',
    season: t(`setup.defaultSeason.${getSeason(today.month() + 1)}`, { year: today.year() }),
    startDate: today.format(DATE_FORMAT),
    endDate: today.add(DEFAULT_DURATION_DAYS, 'day').format(DATE_FORMAT),
    workTeamId: null,
  };
}

export function pickFormValues({
  name,
  season,
  startDate,
  endDate,
  workTeamId,
}: Project): ProjectFormValues {
  return { name, season, startDate, endDate, workTeamId };
}
