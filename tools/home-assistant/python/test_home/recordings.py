"""Writes past states and statistics into the running recorder."""

from typing import Any

from homeassistant.components.recorder import Recorder, get_instance
from homeassistant.components.recorder.db_schema import Statistics, StatisticsMeta, StatisticsShortTerm
from homeassistant.components.recorder.models import StatisticMeanType
from homeassistant.components.recorder.statistics import STATISTIC_UNIT_TO_UNIT_CONVERTER
from homeassistant.components.recorder.tasks import CommitTask
from homeassistant.components.recorder.util import session_scope
from homeassistant.const import EVENT_STATE_CHANGED
from homeassistant.core import Event, HomeAssistant, State
from homeassistant.util.dt import utc_from_timestamp
from sqlalchemy import insert

Json = dict[str, Any]


async def record_past(hass: HomeAssistant, history: dict[str, list[Json]], statistics: list[Json]) -> None:
    recorder = get_instance(hass)
    await recorder.async_recorder_ready.wait()
    for entity_id, points in history.items():
        _queue_states(recorder, hass.states.get(entity_id), points)
    for statistic in statistics:
        recorder.async_import_statistics(statistic_metadata(statistic), [], Statistics)
    await recorder.async_block_till_done()
    await recorder.async_add_executor_job(_insert_statistics, recorder, statistics)
    # The recorder takes the first row it wrote for its oldest, and would leave the
    # state at start_time out of every history reply that starts before that.
    recorder.states_manager._oldest_ts = min(points[0]["time"] for points in history.values()) / 1000


def _queue_states(recorder: Recorder, live: State, points: list[Json]) -> None:
    """Bypass the state machine, so that no automation or subscriber sees the past."""
    previous = None
    for index, point in enumerate(points, 1):
        seconds = point["time"] / 1000
        updated = utc_from_timestamp(seconds)
        state = State(
            live.entity_id,
            point["state"],
            {**live.attributes, **point.get("attributes", {})},
            last_changed=previous.last_changed if previous and previous.state == point["state"] else updated,
            last_reported=updated,
            last_updated=updated,
        )
        data = {"entity_id": live.entity_id, "old_state": previous, "new_state": state}
        recorder.queue_task(Event(EVENT_STATE_CHANGED, data, time_fired_timestamp=seconds))
        previous = state
        # Each state refers to the last, and the time to commit such a chain grows with its square.
        if index % 100 == 0:
            recorder.queue_task(CommitTask())


def statistic_metadata(statistic: Json) -> Json:
    converter = STATISTIC_UNIT_TO_UNIT_CONVERTER.get(statistic["unit"])
    return {
        "statistic_id": statistic["entityId"],
        "source": "recorder",
        "name": None,
        "has_sum": statistic["hasSum"],
        "mean_type": StatisticMeanType.NONE if statistic["hasSum"] else StatisticMeanType.ARITHMETIC,
        "unit_class": converter and converter.UNIT_CLASS,
        "unit_of_measurement": statistic["unit"],
    }


def _insert_statistics(recorder: Recorder, statistics: list[Json]) -> None:
    """Insert in bulk, since the recorder's import costs a query a row and seconds a start."""
    with session_scope(session=recorder.get_session()) as session:
        ids = dict(session.query(StatisticsMeta.statistic_id, StatisticsMeta.id).all())
        # The recorder continues a sum from the last five-minute row, and from zero without one.
        for table, period in ((Statistics, "hourly"), (StatisticsShortTerm, "fiveMinute")):
            rows = [
                {**row, "start": None, "start_ts": row["start"] / 1000, "metadata_id": ids[statistic["entityId"]]}
                for statistic in statistics
                for row in statistic[period]
            ]
            session.execute(insert(table), rows)
