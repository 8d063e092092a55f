"""Creates users without onboarding, which would add integrations that call out."""

from datetime import timedelta

from homeassistant.auth.const import GROUP_ID_ADMIN, GROUP_ID_USER
from homeassistant.auth.models import TOKEN_TYPE_LONG_LIVED_ACCESS_TOKEN
from homeassistant.auth.providers.homeassistant import async_get_provider
from homeassistant.core import HomeAssistant


async def create_user(hass: HomeAssistant, role: str, account: dict[str, str]) -> str:
    """Return the new user's long-lived token. The first user becomes the owner."""
    group = GROUP_ID_ADMIN if role == "admin" else GROUP_ID_USER
    user = await hass.auth.async_create_user(account["name"], group_ids=[group])
    provider = async_get_provider(hass)
    await provider.async_initialize()
    await provider.async_add_auth(account["username"], account["password"])
    credentials = await provider.async_get_or_create_credentials({"username": account["username"]})
    await hass.auth.async_link_user(user, credentials)
    refresh_token = await hass.auth.async_create_refresh_token(
        user,
        client_name="Tests",
        token_type=TOKEN_TYPE_LONG_LIVED_ACCESS_TOKEN,
        access_token_expiration=timedelta(days=3650),
    )
    return hass.auth.async_create_access_token(refresh_token)
