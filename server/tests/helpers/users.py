from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from lindero.auth.sessions import create_session_token
from lindero.clock import get_local_date
from lindero.models.accounts import Language, User
from lindero.models.entitlements import EntitlementStatus, Plan, UserEntitlement


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


async def create_signed_in_user(database, settings, plan=Plan.FREE):
    user_id = uuid4()
    email = f"user-{uuid4().hex[:12]}@example.com"
    async with database.begin() as session:
        session.add(User(id=user_id, email=email, language=Language.SPANISH))
        await session.flush()
        if plan != Plan.FREE:
            session.add(
                UserEntitlement(
                    user_id=user_id,
                    plan=plan,
                    status=EntitlementStatus.ACTIVE,
                    period_start=get_local_date(),
                    period_end=get_local_date() + timedelta(days=30),
                )
            )
        token = create_session_token(session, settings.jwt_secret, user_id)
    return SignedInUser(user_id, email, token)
