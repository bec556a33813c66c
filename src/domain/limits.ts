/** The server's limit for the name of a member, team, work team, project or season. */
export const MAX_NAME_LENGTH = 50;
