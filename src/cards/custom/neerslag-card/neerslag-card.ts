import { defineCard, type Card, type CardContext } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { flagField, listField, textField } from '@/cards/core/fields';
import { graphCard, titleHeader } from '@/cards/kit/series/graph-card';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { actionControl } from '@/entities/actions';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { extent } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import type { Chart } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import { HOUR } from '@/time';
import { nowcastOf } from './nowcast';

const schema = v.object({
  title: textField,
  entity: textField,
  entities: listField(v.string()),
  autozoom: flagField,
});

const SERVICES = ['Buienalarm', 'Buienradar'];
/** In mm/h. The axis reaches heavy rain, so that a drizzle does not look like a downpour. */
const AXIS_TOP = { usual: 5, zoomed: 0.5 };

/** neerslag-card: the rain of the next two hours. */
export const neerslagCard = adapt(
  {
    project: 'aex351/home-assistant-neerslag-card',
    release: '2024.12.28.0',
    options: { followed: 'title entity entities autozoom', style: 'card_mod' },
  },
  defineCard(schema, rain),
);

function rain(config: v.InferOutput<typeof schema>, context: CardContext): Card {
  const { theme, locale, now } = context;
  const entityIds = config.entity ? [config.entity] : (config.entities ?? []);
  const sources = entityIds
    .flatMap((id) => readEntity(context, id) ?? [])
    .map((entity, at) => ({
      name:
        SERVICES.find((name) => entity.entityId.includes(name.toLowerCase())) ?? entityName(context, entity),
      color: at === 0 ? theme.primary : theme.accent,
      points: nowcastOf(entity),
    }));
  if (sources.length === 0) return missingEntityCard(context, entityIds[0] ?? '');

  const [start = now, end = now] = extent(
    sources.flatMap(({ points }) => points),
    ({ time }) => time,
  );
  const chart: Chart = {
    start,
    end: end > start ? end : start + 2 * HOUR,
    axes: [{ min: 0, softMax: config.autozoom ? AXIS_TOP.zoomed : AXIS_TOP.usual, unit: 'mm/h' }],
    series: sources.map(({ points, color }) => ({
      kind: 'line',
      points,
      color,
      curve: 'smooth',
      width: 2,
      fill: { opacity: 0.25 },
    })),
    marker: now > start && now < end ? { time: now, color: theme.secondaryText } : undefined,
    emptyText: locale.t('control.noForecast'),
  };
  return graphCard(context, {
    masonrySize: 3,
    header: titleHeader(context, config.title),
    body: actionControl(context, undefined, undefined, config.title),
    panels: [
      {
        height: () => 150,
        draw: (area) => drawChart(area, chart, context),
        legend: sources.length > 1 ? sources : [],
      },
    ],
  });
}
