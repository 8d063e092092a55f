"""Registered sensors that hold the value given in the seed."""

from typing import Any

from homeassistant.components.sensor import SensorEntity
from homeassistant.core import HomeAssistant
from homeassistant.helpers.entity_platform import AddEntitiesCallback
from homeassistant.helpers.typing import ConfigType, DiscoveryInfoType


class SeededSensor(SensorEntity):
    # Polling would undo the states that tests set through the REST API.
    _attr_should_poll = False

    def __init__(self, sensor: dict[str, Any]) -> None:
        self.entity_id = self._attr_unique_id = sensor["entityId"]
        self._attr_name = sensor["name"]
        self._attr_native_value = sensor["value"]
        self._attr_native_unit_of_measurement = sensor["unit"]
        self._attr_device_class = sensor["deviceClass"]
        self._attr_state_class = sensor.get("stateClass")


async def async_setup_platform(
    hass: HomeAssistant,
    config: ConfigType,
    async_add_entities: AddEntitiesCallback,
    discovery_info: DiscoveryInfoType,
) -> None:
    async_add_entities(SeededSensor(sensor) for sensor in discovery_info["entities"])
