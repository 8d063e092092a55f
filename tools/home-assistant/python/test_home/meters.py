"""Power meters with a reading each second, written straight into the recorder's database."""

import asyncio
import time
from dataclasses import dataclass
from typing import Any

from homeassistant.components.recorder import Recorder, get_instance
from homeassistant.components.recorder.db_schema import Statistics
from homeassistant.components.recorder.tasks import RecorderTask
from homeassistant.components.recorder.util import session_scope
from homeassistant.core import HomeAssistant, ServiceCall
from sqlalchemy import text

from .recordings import statistic_metadata

# A slow wave with noise, and times that are not round, so that replies compress no better than real ones.
READINGS = text("""
    WITH RECURSIVE seconds(at) AS (SELECT :first UNION ALL SELECT at + 1 FROM seconds WHERE at < :last)
    INSERT INTO states (metadata_id, last_updated_ts, state)
    SELECT metadata_id, at + 0.1 + abs(random() % 50000) / 1e6, CASE
        WHEN at = :spike THEN '9000.0'
        WHEN at = :gap_start THEN 'unavailable'
        ELSE printf('%.1f', 300 + abs(at % 20000 - 10000) / 20.0 + abs(random() % 800) / 10.0) END
    FROM seconds, states_meta WHERE entity_id = :id AND NOT (at > :gap_start AND at < :gap_end)
""")
# Like the recorder's own, they pass over what is no number.
PERIODS = text("""
    INSERT INTO statistics_short_term (metadata_id, start_ts, mean, min, max)
    SELECT (SELECT id FROM statistics_meta WHERE statistic_id = :id), CAST(last_updated_ts / 300 AS INT) * 300 AS period,
        avg(state + 0), min(state + 0), max(state + 0)
    FROM states JOIN states_meta USING (metadata_id)
    WHERE states_meta.entity_id = :id AND state != 'unavailable' GROUP BY period HAVING period + 300 <= :last
""")


@dataclass(slots=True)
class WriteReadings(RecorderTask):
    values: dict[str, Any]
    with_statistics: bool
    done: asyncio.Event

    def run(self, instance: Recorder) -> None:
        with session_scope(session=instance.get_session()) as session:
            session.execute(READINGS, self.values)
            if self.with_statistics:
                session.execute(PERIODS, self.values)
        manager = instance.states_manager
        manager._oldest_ts = min(manager._oldest_ts, self.values["first"])
        instance.hass.loop.call_soon_threadsafe(self.done.set)


def register_meters(hass: HomeAssistant, domain: str) -> None:
    async def add_meter(call: ServiceCall) -> None:
        """`spike`, `gap_start` and `gap_end` are Unix seconds. The present reading is 555.5 W."""
        recorder, entity_id, last = get_instance(hass), call.data["id"], int(time.time()) - 1
        hass.states.async_set(entity_id, "555.5", {"unit_of_measurement": "W", "device_class": "power"})
        with_statistics = call.data.get("statistics", False)
        if with_statistics:
            metadata = statistic_metadata({"entityId": entity_id, "unit": "W", "hasSum": False})
            recorder.async_import_statistics(metadata, [], Statistics)
        await recorder.async_block_till_done()
        marks = {name: call.data.get(name, 0) for name in ("spike", "gap_start", "gap_end")}
        values = {"id": entity_id, "first": last - call.data["hours"] * 3600, "last": last, **marks}
        done = asyncio.Event()
        recorder.queue_task(WriteReadings(values, with_statistics, done))
        await done.wait()

    hass.services.async_register(domain, "add_meter", add_meter)
