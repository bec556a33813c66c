"""The declarative base and the column types that the domains share."""

import secrets
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from sqlalchemy import BigInteger, Dialect, Enum, MetaData, Numeric, TypeDecorator
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, mapped_column

from skydure.clock import get_current_time

MAX_ID_LENGTH = 18


def generate_id() -> int:
    return 1 + secrets.randbelow(10**MAX_ID_LENGTH - 1)


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class UtcDateTime(TypeDecorator[datetime]):
    """Stores an aware datetime as UTC, because MySQL's DATETIME has no offset."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        datetime: UtcDateTime,
        Decimal: Numeric(16, 2),
        StrEnum: Enum(StrEnum, values_callable=list_enum_values),
    }


# The binary collation keeps "12a" and "12A" distinct.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

RandomId = Annotated[int, mapped_column(primary_key=True, autoincrement=False, default=generate_id)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
