from enum import StrEnum

from skydure.errors import ApiError, ConflictError


class ImportErrorCode(StrEnum):
    INVALID_ARCHIVE = "invalidArchive"
    CORRUPT_FILE = "corruptFile"
    MISSING_FILE = "missingFile"
    NO_POLYGON_LAYER = "noPolygonLayer"
    MULTIPLE_LAYERS = "multipleLayers"
    UNSUPPORTED_CRS = "unsupportedCrs"
    COORDINATES_OUT_OF_BOUNDS = "coordinatesOutOfBounds"
    NO_PARCELS = "noParcels"
    TOO_MANY_PARCELS = "tooManyParcels"
    ARCHIVE_TOO_LARGE = "archiveTooLarge"
    UNREADABLE_TEXT = "unreadableText"
    FILE_STORE_FULL = "fileStoreFull"
    PROCESSING_FAILED = "processingFailed"


class ImportFileError(Exception):
    """Fails the job. subjects are the files, coordinate system or row that the app names."""

    def __init__(self, code: ImportErrorCode, *subjects: str) -> None:
        super().__init__(f"code={code}")
        self.code = code
        self.subjects = subjects


class ImportBusyError(ConflictError):
    code = "importBusy"


class ImportOutdatedError(ConflictError):
    code = "importOutdated"


class NothingToImportError(ConflictError):
    code = "nothingToImport"


class UploadTooLargeError(ApiError):
    status_code = 413
    code = "uploadTooLarge"


class FileStoreFullError(ApiError):
    status_code = 503
    code = "fileStoreFull"
