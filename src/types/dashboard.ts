import type { Schemas } from './schemas';

export type GroupProgress = Schemas['GroupProgress'];
export type ProjectProgress = Schemas['ProjectProgress'];

/** One project with all of its work teams, or one work team in all projects. */
export type DashboardScope = { projectId: string } | { teamId: string };
