from skydure.errors import ConflictError, InvalidRequestError


class UnknownPlaceholderError(InvalidRequestError):
    code = "unknownPlaceholder"


class UnsupportedCharacterError(InvalidRequestError):
    code = "unsupportedCharacter"


class TemplateTooLongError(InvalidRequestError):
    code = "templateTooLong"


class EmptyTemplateError(InvalidRequestError):
    code = "emptyTemplate"


class InvalidPhoneError(InvalidRequestError):
    code = "invalidPhone"


class OwnerChangedError(ConflictError):
    code = "ownerChanged"


class ResendRefusedError(ConflictError):
    """The base of the reasons why a message cannot be resent."""


class MessageNotFailedError(ResendRefusedError):
    code = "messageNotFailed"


class MessageOutdatedError(ResendRefusedError):
    code = "messageOutdated"


class OwnerPhoneMissingError(ResendRefusedError):
    code = "ownerPhoneMissing"
