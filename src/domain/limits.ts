/** The server's limit for the name of a member, team, work team, project or season. */
export const MAX_NAME_LENGTH = 50;
export const MAX_NOTE_LENGTH = 1_000;
