import { readEntity } from '@/entities/read';
import { range } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Color, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { centred, group, rect, vector, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import { defineCard, type CardContext, type CardKind } from '../card';
import { subjectCard } from '../controls/subject-card';
import { rawValue } from '../entities/custom/multiple-entity-format';
import { listField, numberField, optional, rawField, recordField, textField } from '../fields';
import { spokenControl } from '../picture/spoken-control';
import { cssColor } from '../series/custom-colors';
import { graphCard, titleHeader } from '../series/graph-card';
import { COMPASS_POINTS, nearestPoint, POINT_DEGREES } from '../weather/compass-points';
import { earlyAction } from './early-action';
import { readingOf } from './readings';

const sensor = v.object({
  sensor: v.string(),
  attribute: textField,
  units: textField,
  decimals: numberField,
  indicator: optional(v.object({ color: rawField })),
});

const schema = v.object({
  indicator_sensors: v.tupleWithRest([sensor], sensor),
  value_sensors: listField(sensor),
  header: optional(v.object({ title: optional(v.object({ value: textField })) })),
  compass: optional(v.object({ north: optional(v.object({ offset: numberField })) })),
  tap_action: recordField,
});

interface Dial {
  north: number;
  arrows: { degrees: number; color: Color }[];
  lines: [large: string, small: string];
}

/** From a number of degrees or the letters of a point. */
function degreesIn(value: unknown): number | undefined {
  const point = COMPASS_POINTS.findIndex((each) => each === String(value).toUpperCase());
  const degrees = point >= 0 ? point * POINT_DEGREES : parseFloat(String(value));
  return Number.isFinite(degrees) ? ((degrees % 360) + 360) % 360 : undefined;
}

/** compass-card: an arrow on a ring for each direction, around the first value. */
export const compassCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, { entity: config.indicator_sensors[0].sensor }, {}, ({ entity, name }) => {
    const { theme, locale } = context;
    const arrows = config.indicator_sensors.flatMap((each, at) => {
      const source = readEntity(context, each.sensor);
      const degrees = source && degreesIn(rawValue(source, each.attribute));
      const color = cssColor(theme, each.indicator?.color) ?? (at === 0 ? theme.accent : theme.primary);
      return degrees === undefined ? [] : { degrees, color };
    });
    const point = arrows[0] && nearestPoint(arrows[0].degrees);
    const direction = point ? locale.t(`picture.weather.compass.${point}`) : '—';
    const [value] = (config.value_sensors ?? []).flatMap((each) =>
      readingOf(context, entity, {
        ...each,
        entity: each.sensor,
        unit: each.units,
        decimals: each.decimals ?? 0,
        name,
      }),
    );
    const lines: Dial['lines'] = value ? [value.value, direction] : [direction, ''];
    const dial = { north: config.compass?.north?.offset ?? 0, arrows, lines };
    const title = config.header?.title?.value;
    // Its own `service_data` is a text of JSON, and an action without data could do something else.
    const action = config.tap_action?.service_data ? undefined : earlyAction(config.tap_action);
    return graphCard(context, {
      masonrySize: 4,
      header: titleHeader(context, title),
      body: spokenControl(context, action, {
        entityId: entity.entityId,
        name: title ?? name,
        state: lines.join(' '),
      }),
      panels: [{ height: (width) => Math.min(width, 160), draw: (area) => drawDial(context, area, dial) }],
    });
  }),
);

function drawDial({ theme, locale }: CardContext, area: Rect, { north, arrows, lines }: Dial): SceneNode {
  const square = centred(area, Math.max(1, Math.min(area.width, area.height)));
  const middle = square.width / 2;
  const placeOf = (degrees: number, share: number): [x: number, y: number] => {
    const angle = ((degrees + north) * Math.PI) / 180;
    return [middle * (1 + share * Math.sin(angle)), middle * (1 - share * Math.cos(angle))];
  };
  const at = (degrees: number, share: number): string =>
    placeOf(degrees, share)
      .map((each) => each.toFixed(1))
      .join();
  const ticks = range(48)
    .map((tick) => tick * 7.5)
    .map((degrees) => `M${at(degrees, degrees % 45 ? 0.84 : 0.79)}L${at(degrees, 0.9)}`);
  const paths: VectorPath[] = [
    { d: ticks.join(''), stroke: theme.disabledText, strokeWidth: 1.5, cap: 'round' },
    ...arrows.map(({ degrees, color }) => ({
      d: `M${at(degrees, 0.68)}L${at(degrees - 8, 1)}L${at(degrees, 0.92)}L${at(degrees + 8, 1)}Z`,
      fill: color,
    })),
  ];
  const small = { size: 11, color: theme.secondaryText, align: 'center' } as const;
  const letters = (middle < 56 ? [] : (['N', 'E', 'S', 'W'] as const)).map((point, quarter) =>
    text(
      centred(rect(...placeOf(90 * quarter, 0.62), 0, 0), 20, 14),
      locale.t(`picture.weather.compass.${point}`),
      small,
    ),
  );
  const line = centred(whole(square), middle, 24);
  const words = [
    text({ ...line, y: line.y - (lines[1] ? 7 : 0) }, lines[0], {
      ...small,
      size: 20,
      minSize: 10,
      weight: 500,
      color: theme.text,
    }),
    ...(lines[1] ? [text({ ...line, y: middle + 4, height: 18 }, lines[1], { ...small, size: 13 })] : []),
  ];
  return group(square, [vector(whole(square), paths), ...letters, ...words], { leftToRight: true });
}
