"""The base class and field types of request and response bodies."""

import re
import unicodedata
from decimal import Decimal
from functools import partial
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from skydure.columns import MAX_ID_LENGTH

ID_PATTERN = re.compile(rf"[0-9]{{1,{MAX_ID_LENGTH}}}")
UNKNOWN_ID = 0
MAX_NAME_LENGTH = 50


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class ErrorResponse(Schema):
    code: str
    detail: str


def parse_id(value: object) -> int:
    """Ids are opaque to clients, so a malformed one is treated as an unknown one."""
    return int(str(value)) if ID_PATTERN.fullmatch(str(value)) else UNKNOWN_ID


Id = Annotated[
    int,
    BeforeValidator(parse_id),
    PlainSerializer(str, when_used="json"),
    WithJsonSchema({"type": "string"}),
]
AreaM2 = Annotated[
    Decimal, PlainSerializer("{:.2f}".format, when_used="json"), WithJsonSchema({"type": "string"})
]
Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=r"^[^\x00-\x1f]*$"
    ),
    AfterValidator(partial(unicodedata.normalize, "NFC")),
]
