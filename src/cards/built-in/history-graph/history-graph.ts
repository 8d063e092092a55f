import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { flagField, numberField, rawField } from '@/cards/core/fields';
import { gridOptionsOf } from '@/cards/core/grid-options';
import { heightOfRows } from '@/cards/kit/layout/section-grid';
import { emptyText } from '@/cards/kit/series/empty-text';
import { graphCard, standardHeight, titleHeader, type Panel } from '@/cards/kit/series/graph-card';
import { graphAxis, graphOptions } from '@/cards/kit/series/graph-options';
import { orPresentState } from '@/cards/kit/series/history-points';
import { seriesName } from '@/cards/kit/series/statistic-name';
import { actionControl } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import { deviceClassOf } from '@/entities/domains';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import { groups } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import type { Chart } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import { seriesColor } from '@/scene/chart/paint';
import { drawTimeline, timelineHeight } from '@/scene/chart/timeline';
import type { Color } from '@/scene/nodes';
import { entityHistory, type History } from '@/snapshot/resources/history';
import { lastHours, type SeriesRange } from '@/time';
import { attributesToRecord, entityLines, plottedUnit } from './lines';
import { recordedEntity } from './recorded';
import { stateSegments } from './segments';

const schema = v.object({
  ...graphOptions.entries,
  hours_to_show: numberField,
  show_names: flagField,
  split_device_classes: flagField,
  grid_options: rawField,
  layout_options: rawField,
});

type Config = v.InferOutput<typeof schema>;

interface Shown {
  entity: EntityState;
  name: string;
  color: Color | undefined;
  unit: string | undefined;
  history: History;
}

/** Room for the labels of most axes, so that the card's time axes line up. */
const SHARED_MARGIN = 36;

export const historyGraphCard: CardKind = defineCard(schema, (config, context) => {
  const { hours_to_show: hours = 0 } = config;
  const range = lastHours(context.now, hours > 0 ? hours : 24);
  const entries = config.entities
    .filter(({ entity }) => isEntityId(entity))
    .map((entry) => ({
      ...entry,
      resource: entityHistory(entry.entity, range, attributesToRecord(entry.entity), true),
    }));
  const shown = entries.flatMap(({ resource, ...entry }): Shown[] => {
    const [entity, stored] = [recordedEntity(context, entry.entity, range), context.home.read(resource)];
    if (!entity) return [];
    const [name, unit] = [seriesName(context, entity, entry.name), plottedUnit(context, entity)];
    const history = stored && orPresentState(stored, entity);
    return history ? [{ entity, history, name, unit, color: namedColor(context.theme, entry.color) }] : [];
  });

  const states = shown.filter(({ unit }) => unit === undefined);
  const byUnit = groups(
    shown.filter(({ unit }) => unit !== undefined),
    ({ unit, entity }) => `${unit}/${config.split_device_classes ? deviceClassOf(entity) : ''}`,
  ).map(([, alike]) => alike);
  const margin = byUnit.length + Math.min(1, states.length) > 1 ? SHARED_MARGIN : 0;
  const series = entries.map(({ resource }) => resource);
  const frame = { leastLeftMargin: margin, emptyText: emptyText(context, series) };
  const panels = [
    ...(states.length > 0 ? [timelinePanel(context, config, range, states, margin)] : []),
    ...(shown.length === 0 ? [[]] : byUnit).map((alike) => linePanel(context, config, range, alike, frame)),
  ];
  const card = graphCard(context, {
    grid: { columns: 12, min_columns: 6, min_rows: 2 },
    masonrySize: config.title ? 2 : 2 * config.entities.length,
    header: titleHeader(context, config.title),
    gist: { name: config.title || (shown.length === 1 ? shown[0]?.name : undefined) },
    panels,
    series,
    body: actionControl(
      context,
      undefined,
      entries.length === 1 ? entries[0]?.entity : undefined,
      config.title,
    ),
  });
  // Its breaks lie between its charts only at its own height, so rows that no page can hold are given up.
  const { rows } = gridOptionsOf(config);
  const fixedHeight = panels.length > 1 && typeof rows === 'number' ? heightOfRows(rows) : 0;
  return { ...card, forPage: (page) => (fixedHeight > page.height ? card : undefined) };
});

function linePanel(
  context: CardContext,
  config: Config,
  range: SeriesRange,
  shown: Shown[],
  frame: Partial<Chart>,
): Panel {
  let colorsTaken = 0;
  const lines = shown.flatMap(({ color, ...source }) => {
    const own = color ? [color] : [];
    const nextColor = (): Color => own.pop() ?? seriesColor(context.theme, colorsTaken++);
    return entityLines(context, { ...source, range, nextColor });
  });
  const named = lines.flatMap(({ name, present, line }) =>
    name === undefined ? [] : { name, value: present, color: line.color },
  );
  // Several fills would muddy one another.
  const isShaded = lines.some(({ line }) => line.fill);
  const fill = named.length === 1 && !isShaded ? { opacity: 0.24, fade: true } : undefined;
  const chart: Chart = {
    ...frame,
    start: range.start,
    end: context.now,
    series: lines.map(({ line }) => ({ fill, ...line })),
    axes: [graphAxis(config, shown[0]?.unit)],
  };
  return {
    height: (width) => (shown.length > 0 ? standardHeight(width) : 56),
    draw: (area) => drawChart(area, chart, context),
    legend: config.show_names === false ? [] : named,
  };
}

function timelinePanel(
  context: CardContext,
  config: Config,
  { start }: SeriesRange,
  shown: Shown[],
  leftMargin: number,
): Panel {
  const hasNames = config.show_names !== false;
  return {
    height: () => timelineHeight(shown.length, hasNames),
    draw(area) {
      const rows = shown.map(({ entity, name, history }) => ({
        name: hasNames ? name : undefined,
        segments: stateSegments(context, entity, history, start),
      }));
      return drawTimeline(area, { start, end: context.now, rows, leftMargin }, context);
    },
  };
}
