import { defineCard, type CardContext, type RawConfig } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import {
  flagField,
  listField,
  numberField,
  optional,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { readingOf, withReadings, type Reading } from '@/cards/custom/shared/readings';
import { rawValue } from '@/cards/custom/shared/value-format';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { graphCard, titleHeader } from '@/cards/kit/series/graph-card';
import { COMPASS_POINTS, nearestPoint, POINT_DEGREES } from '@/cards/kit/weather/compass-points';
import { readEntity } from '@/entities/read';
import { attempt, range } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Color, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { centred, group, rect, vector, whole } from '@/scene/shapes';
import { text } from '@/scene/text';

const shownField = optional(v.object({ show: flagField }));

const sensor = v.object({
  sensor: v.string(),
  attribute: textField,
  units: textField,
  decimals: numberField,
  indicator: optional(v.object({ color: rawField, show: flagField })),
  state_value: shownField,
  state_units: shownField,
  state_abbreviation: shownField,
});

const schema = v.object({
  indicator_sensors: v.tupleWithRest([sensor], sensor),
  value_sensors: listField(sensor),
  header: optional(v.object({ title: optional(v.object({ value: textField, show: flagField })) })),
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

const PART: Options = { followed: 'show', style: 'color dynamic_style' };
const SENSOR: Options = {
  followed: 'sensor attribute units decimals',
  nested: {
    indicator: { followed: 'show color', style: 'image size radius opacity scale dynamic_style' },
    state_value: PART,
    state_units: PART,
    state_abbreviation: PART,
  },
  unsupported: 'tap_action',
};

const UPSTREAM: Upstream = {
  project: 'tomvanswam/compass-card',
  release: '1b1aba2',
  options: {
    followed: 'tap_action',
    choices: { unknown_direction: 'north hide' },
    nested: {
      indicator_sensors: SENSOR,
      value_sensors: SENSOR,
      header: { nested: { title: { ...PART, followed: 'show value' } }, style: 'icon' },
      compass: {
        nested: { north: { followed: 'offset', style: 'show color dynamic_style' } },
        style: 'circle ticks scale east south west',
      },
    },
    style: 'language debug',
  },
};

/** Its `service_data` is a text of JSON. */
function tapAction({ service_data: json, url, ...action }: RawConfig = {}): RawConfig | undefined {
  const [fault, data] = attempt<unknown, Error>(() => json && JSON.parse(json as string));
  // Without its data the call could do something else.
  return fault ? undefined : { action: 'more-info', data: data || undefined, url_path: url, ...action };
}

/** An arrow on a ring for each direction that is known, around the first value and above the others. */
export const compassCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) =>
    subjectCard(context, { entity: config.indicator_sensors[0].sensor }, {}, ({ entity, name }) => {
      const { theme, locale } = context;
      const directions = config.indicator_sensors.map((each) => {
        const source = readEntity(context, each.sensor);
        return source && degreesIn(rawValue(source, each.attribute));
      });
      const arrows = config.indicator_sensors.flatMap(({ indicator }, at) => {
        const degrees = directions[at];
        const color = cssColor(theme, indicator?.color) ?? (at === 0 ? theme.accent : theme.primary);
        return degrees === undefined || indicator?.show === false ? [] : { degrees, color };
      });
      const [first] = directions;
      const nearest = first === undefined ? undefined : nearestPoint(first);
      const point = nearest ? locale.t(`picture.weather.compass.${nearest}`) : '—';
      const direction = config.indicator_sensors[0].state_abbreviation?.show === false ? '' : point;
      const read =
        (isUsual: boolean) =>
        (each: v.InferOutput<typeof sensor>): Reading[] =>
          (each.state_value?.show ?? isUsual)
            ? readingOf(context, entity, {
                entity: each.sensor,
                attribute: each.attribute,
                unit: (each.state_units?.show ?? isUsual) ? each.units : '',
                decimals: each.decimals ?? 0,
              })
            : [];
      const [value, ...others] = [
        ...(config.value_sensors ?? []).flatMap(read(true)),
        ...config.indicator_sensors.flatMap(read(false)),
      ];
      const lines: Dial['lines'] = value ? [value.value, direction] : [direction, ''];
      const dial = { north: config.compass?.north?.offset ?? 0, arrows, lines };
      const title = config.header?.title?.show === false ? undefined : config.header?.title?.value;
      const card = graphCard(context, {
        masonrySize: 4,
        header: titleHeader(context, title),
        body: spokenControl(context, tapAction(config.tap_action), {
          entityId: entity.entityId,
          name: title ?? name,
          state: lines.join(' '),
        }),
        panels: [{ height: (width) => Math.min(width, 160), draw: (area) => drawDial(context, area, dial) }],
      });
      return withReadings(context, card, others);
    }),
  ),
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
