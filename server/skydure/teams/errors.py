from skydure.errors import ConflictError


class AlreadyInTeamError(ConflictError):
    code = "alreadyInTeam"


class AlreadyMemberError(ConflictError):
    code = "alreadyMember"


class LastAdminError(ConflictError):
    code = "lastAdmin"


class DuplicateWorkTeamNameError(ConflictError):
    code = "duplicateWorkTeamName"


class TooManyWorkTeamsError(ConflictError):
    code = "tooManyWorkTeams"
