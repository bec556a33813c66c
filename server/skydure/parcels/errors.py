from skydure.errors import ConflictError


class DuplicateIdError(ConflictError):
    code = "duplicateId"
