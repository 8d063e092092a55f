"""Adds what Home Assistant's API cannot: the first users, registered sensors, a past, busy meters and probes."""

import asyncio
import os
import traceback
from pathlib import Path

from homeassistant.core import HomeAssistant
from homeassistant.helpers import config_validation as cv
from homeassistant.helpers.discovery import async_load_platform
from homeassistant.helpers.json import save_json
from homeassistant.helpers.start import async_at_started
from homeassistant.helpers.typing import ConfigType
from homeassistant.util.json import load_json

from .meters import register_meters
from .probes import register_probes
from .recordings import record_past
from .users import create_user

DOMAIN = "test_home"
CONFIG_SCHEMA = cv.empty_config_schema(DOMAIN)


async def async_setup(hass: HomeAssistant, config: ConfigType) -> bool:
    # A test can keep the server in the while in which it answers but lacks these entities.
    while await hass.async_add_executor_job(os.path.exists, hass.config.path("hold")):
        await asyncio.sleep(0.1)
    seed = await hass.async_add_executor_job(load_json, hass.config.path("seed.json"))
    await async_load_platform(hass, "sensor", DOMAIN, {"entities": seed["sensors"]}, config)
    register_probes(hass, DOMAIN)
    register_meters(hass, DOMAIN)
    for state in seed["states"]:
        hass.states.async_set(state["entityId"], state["state"], state["attributes"])

    async def finish() -> None:
        tokens_file = hass.config.path("tokens.json")
        is_restart = await hass.async_add_executor_job(os.path.exists, tokens_file)
        if not is_restart:
            tokens = {role: await create_user(hass, role, user) for role, user in seed["users"].items()}
            await record_past(hass, seed["history"], seed["statistics"])
            await hass.async_add_executor_job(save_json, tokens_file, tokens)
        await hass.async_add_executor_job(Path(hass.config.path("ready")).touch)

    async def finish_or_exit(_hass: HomeAssistant) -> None:
        try:
            await finish()
        except Exception:
            # Home Assistant would only log this, and leave the parent waiting.
            traceback.print_exc()
            os._exit(1)

    async_at_started(hass, finish_or_exit)
    return True
