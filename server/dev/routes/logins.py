from fastapi import APIRouter
from sqlalchemy import select

from app.accounts.models import User
from app.accounts.service import get_or_create_user_id
from app.auth.schemas import CodeRequest, SignInResponse
from app.auth.sessions import start_session
from app.dependencies import Context, Db, Now
from dev.demo import DEMO_LOGINS
from dev.demo.seeder import DemoLogin

router = APIRouter()


@router.get("/logins")
async def list_logins(db: Db) -> list[DemoLogin]:
    emails = [login.email for login in DEMO_LOGINS]
    existing_emails = set(await db.scalars(select(User.email).where(User.email.in_(emails))))
    return [login for login in DEMO_LOGINS if login.email in existing_emails]


@router.post("/sign-in")
async def sign_in_without_code(
    body: CodeRequest, db: Db, context: Context, now: Now
) -> SignInResponse:
    user_id = await get_or_create_user_id(db, email=body.email, now=now)
    return await start_session(
        db, user_id=user_id, device_name=None, secret_key=context.settings.secret_key, now=now
    )
