"""Imports every model, so that foreign keys resolve and Alembic sees every table."""

import skydure.auth.models
import skydure.imports.models
import skydure.mail.models
import skydure.messages.models
import skydure.parcels.models
import skydure.projects.models
import skydure.sync.models
import skydure.teams.models  # noqa: F401
from skydure.columns import Base

metadata = Base.metadata
