from skydure.errors import ConflictError


class AlreadyInTeamError(ConflictError):
    code = "alreadyInTeam"
