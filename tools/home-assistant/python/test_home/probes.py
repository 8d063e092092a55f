"""Devices in any state and with any features, whose toggling is left to Home Assistant's own classes."""

from typing import Any

from homeassistant.components import (
    camera,
    climate,
    cover,
    fan,
    humidifier,
    light,
    lock,
    media_player,
    remote,
    siren,
    switch,
    vacuum,
    valve,
    water_heater,
)
from homeassistant.core import HomeAssistant, ServiceCall
from homeassistant.helpers.entity import Entity
from homeassistant.setup import async_setup_component


def told(order: str, state: str | None = None) -> Any:
    """A method that notes the order, and goes to the state."""

    async def method(self: "Probe", *_args: Any, **_kwargs: Any) -> None:
        self.orders = [*self.orders, order]
        self.show(state or self.now)

    return method


class Probe(Entity):
    _attr_should_poll = False
    flags: Any = int
    now = "unknown"
    orders: list[str] = []
    position: int | None = None

    async_turn_on = told("on", "on")
    async_turn_off = told("off", "off")

    def show(self, state: str) -> None:
        self.now = state
        self.async_write_ha_state()

    @property
    def known(self) -> str | None:
        return None if self.now == "unknown" else self.now

    @property
    def is_on(self) -> bool | None:
        return self.known and self.now == "on"

    @property
    def extra_state_attributes(self) -> dict[str, Any]:
        return {"orders": self.orders}


class Motor(Probe):
    is_opening = property(lambda self: self.now == "opening")
    is_closing = property(lambda self: self.now == "closing")
    is_closed = property(lambda self: self.known and self.now == "closed")


class Cover(Motor, cover.CoverEntity):
    flags = cover.CoverEntityFeature
    current_cover_position = property(lambda self: self.position)
    async_open_cover = told("open", "opening")
    async_close_cover = told("close", "closing")
    async_stop_cover = told("stop", "open")


class Valve(Motor, valve.ValveEntity):
    flags = valve.ValveEntityFeature
    reports_position = property(lambda self: self.position is not None)
    current_valve_position = property(lambda self: self.position if self.known else None)
    async_open_valve = told("open", "opening")
    async_close_valve = told("close", "closing")
    async_stop_valve = told("stop", "open")

    async def async_set_valve_position(self, position: int) -> None:
        await (self.async_open_valve() if position else self.async_close_valve())


class Lock(Probe, lock.LockEntity):
    is_locked = property(lambda self: self.known and self.now == "locked")
    is_locking = property(lambda self: self.now == "locking")
    is_unlocking = property(lambda self: self.now == "unlocking")
    is_jammed = property(lambda self: self.now == "jammed")
    is_open = property(lambda self: self.now == "open")
    async_lock = told("lock", "locked")
    async_unlock = told("unlock", "unlocked")


class Climate(Probe, climate.ClimateEntity):
    flags = climate.ClimateEntityFeature
    _attr_temperature_unit = "°C"
    _attr_hvac_modes = list(climate.HVACMode)
    hvac_mode = property(lambda self: self.known and climate.HVACMode(self.now))
    async_turn_on = told("on", "heat")


class WaterHeater(Probe, water_heater.WaterHeaterEntity):
    flags = water_heater.WaterHeaterEntityFeature
    _attr_temperature_unit = "°C"
    current_operation = property(lambda self: self.known)


class MediaPlayer(Probe, media_player.MediaPlayerEntity):
    flags = media_player.MediaPlayerEntityFeature
    state = property(lambda self: self.known)


class Camera(Probe, camera.Camera):
    flags = camera.CameraEntityFeature
    is_streaming = property(lambda self: self.now == "streaming")

    async def async_turn_off(self) -> None:
        """The service does not check the feature, and leaves failing to the camera."""
        await (Probe if self.supported_features else camera.Camera).async_turn_off(self)


class Vacuum(Probe, vacuum.StateVacuumEntity):
    flags = vacuum.VacuumEntityFeature
    activity = property(lambda self: self.known and vacuum.VacuumActivity(self.now))


class Light(Probe, light.LightEntity):
    flags = light.LightEntityFeature
    _attr_color_mode = light.ColorMode.ONOFF
    _attr_supported_color_modes = {light.ColorMode.ONOFF}


class Fan(Probe, fan.FanEntity):
    flags = fan.FanEntityFeature


class Humidifier(Probe, humidifier.HumidifierEntity):
    flags = humidifier.HumidifierEntityFeature


class Remote(Probe, remote.RemoteEntity):
    flags = remote.RemoteEntityFeature


class Siren(Probe, siren.SirenEntity):
    flags = siren.SirenEntityFeature


class Switch(Probe, switch.SwitchEntity):
    pass


KINDS: dict[str, type[Probe]] = {
    "camera": Camera,
    "climate": Climate,
    "cover": Cover,
    "fan": Fan,
    "humidifier": Humidifier,
    "light": Light,
    "lock": Lock,
    "media_player": MediaPlayer,
    "remote": Remote,
    "siren": Siren,
    "switch": Switch,
    "vacuum": Vacuum,
    "valve": Valve,
    "water_heater": WaterHeater,
}


def register_probes(hass: HomeAssistant, domain: str) -> None:
    async def add_probe(call: ServiceCall) -> None:
        """`states` are those that it has been through, the present one last."""
        kind = call.data["id"].partition(".")[0]
        probe = KINDS[kind]()
        probe.entity_id = call.data["id"]
        probe.position = call.data.get("position")
        probe._attr_supported_features = probe.flags(call.data.get("features", 0))
        await async_setup_component(hass, kind, {})
        await hass.data["entity_components"][kind].async_add_entities([probe])
        for state in call.data["states"]:
            probe.show(state)

    hass.services.async_register(domain, "add_probe", add_probe)
