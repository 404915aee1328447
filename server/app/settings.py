from typing import Annotated, Literal

from pydantic import Field, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """Each field is read from the environment variable of the same name, in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    scheduler_enabled: bool = True
    monthly_price_cents: int = Field(default=799, gt=0)
    annual_price_cents: int = Field(default=5999, gt=0)
    price_currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    smtp_host: str
    smtp_sender: NameEmail
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")


class ProductionSettings(Settings, SmtpSettings):
    pass
