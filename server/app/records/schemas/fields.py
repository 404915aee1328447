from typing import Annotated

from pydantic import Field

from app.schemas import TextLimit

Name = Annotated[str, TextLimit(1, 80)]
# The range of a PostgreSQL integer.
SortOrder = Annotated[int, Field(ge=-(2**31), le=2**31 - 1)]
