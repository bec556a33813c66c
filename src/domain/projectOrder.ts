import dayjs from 'dayjs';

import type { Project } from '../types/project';
import { COMPLETE_PERCENT } from './progress';

type ScheduledProject = Pick<Project, 'startDate' | 'endDate' | 'progressPercent'>;

/** Moves the unfinished projects whose spray dates include `nowMs` to the front, in their order. */
export function sortActiveFirst<Item extends ScheduledProject>(
  projects: readonly Item[],
  nowMs: number,
): Item[] {
  const today = dayjs(nowMs);
  const isActive = ({ startDate, endDate, progressPercent }: Item): boolean =>
    progressPercent !== COMPLETE_PERCENT &&
    !today.isBefore(startDate, 'day') &&
    !today.isAfter(endDate, 'day');
  return [...projects.filter(isActive), ...projects.filter((project) => !isActive(project))];
}
