import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { recordField, textField } from '@/cards/core/fields';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { cardTop } from '@/cards/kit/text/card-title';
import { namedColor } from '@/entities/color';
import { textAttribute } from '@/home-assistant/entity';
import { formatTime } from '@/i18n/format';
import { range } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import type { SceneNode } from '@/scene/nodes';
import { box, centred, group, rect, vector, whole } from '@/scene/shapes';
import { DAY } from '@/time';
import { readingOf, withReadings } from './readings';

const CURVE_HEIGHT = 72;
const SUN_SIZE = 16;
/** The card's name for each moment, with the attribute that tells when it next comes. */
const MOMENTS = [
  ['dawn', 'next_dawn'],
  ['sunrise', 'next_rising'],
  ['noon', 'next_noon'],
  ['sunset', 'next_setting'],
  ['dusk', 'next_dusk'],
] as const;

/** Days differ in length, so a moment that has just passed may come again in more than a day. */
const LONGEST_WAIT_MS = 1.1 * DAY;

/** Where the sun rises and where it is, each from solar midnight to solar midnight as 0 to 1. */
interface Course {
  rise: number;
  present: number;
  isUp: boolean;
}

/** The server knows only the next of each moment, so those are the times shown. The moon is not. */
export function sunPath(config: RawConfig, context: CardContext): Card {
  const { now } = context;
  const hours = parseInt(String(config.time_format));
  const locale = hours ? { ...context.locale, hour12: hours === 12 } : context.locale;
  const fields = v.parse(recordField, config.fields) ?? {};
  return subjectCard(context, { entity: 'sun.sun' }, {}, ({ entity }) => {
    function timeOf(attribute: string): number {
      const time = Date.parse(textAttribute(entity, attribute) ?? '');
      // In a polar day or night the next one is weeks away, and its time of day is not today's.
      return time - now < LONGEST_WAIT_MS ? time : NaN;
    }
    const moments = MOMENTS.filter(([field, attribute]) => fields[field] !== false && timeOf(attribute)).map(
      ([field, attribute]) => ({
        name: locale.t(`custom.sun.${field}`),
        value: formatTime(locale, timeOf(attribute)),
      }),
    );
    const angles = ['azimuth', 'elevation']
      .filter((attribute) => fields[`sun_${attribute}`] ?? fields[attribute])
      .flatMap((attribute) => readingOf(context, entity, { attribute, unit: '°', decimals: 1 }));
    const shareOfDay = (time: number): number => ((((time - timeOf('next_noon')) / DAY + 0.5) % 1) + 1) % 1;
    const isUp = entity.state === 'above_horizon';
    const course = {
      rise: shareOfDay(timeOf('next_rising')) || (isUp ? 0 : 0.5),
      present: shareOfDay(now),
      isUp,
    };
    const isDrawn = config.graph !== false && !Number.isNaN(course.present);
    const top = coursePart(context, v.parse(textField, config.title), isDrawn ? course : undefined);
    return withReadings(context, top, config.fields === false ? [] : [...moments, ...angles]);
  });
}

function coursePart(context: CardContext, title: string | undefined, shown: Course | undefined): Card {
  const { theme, locale } = context;
  const heightAt = (share: number): number =>
    CURVE_HEIGHT / 2 + ((CURVE_HEIGHT - SUN_SIZE) / 2) * Math.cos(2 * Math.PI * share);
  function course(width: number, { rise, present, isUp }: Course): SceneNode {
    const xAt = (share: number): number => SUN_SIZE / 2 + share * (width - SUN_SIZE);
    const path = (from: number, to: number): string =>
      `M${range(41)
        .map((step) => from + ((to - from) * step) / 40)
        .map((share) => `${xAt(share).toFixed(1)} ${heightAt(share).toFixed(1)}`)
        .join('L')}`;
    const area = whole({ width, height: CURVE_HEIGHT });
    const fill = (isUp && namedColor(theme, 'amber')) || theme.secondaryText;
    const nodes = [
      vector(area, [
        { d: `${path(rise, 1 - rise)}Z`, fill: faded(theme.primary, 0.2) },
        { d: path(0, 1), stroke: theme.disabledText, strokeWidth: 1.5 },
      ]),
      box(rect(0, heightAt(rise), width, 1), { fill: theme.divider }),
      box(centred(rect(xAt(present), heightAt(present), 0, 0), SUN_SIZE), { fill, radius: SUN_SIZE / 2 }),
    ];
    return group(area, nodes, { leftToRight: true });
  }
  return blockCard(context, {
    body: { label: locale.t('custom.sun.name'), tap: { kind: 'open', entityId: 'sun.sun' } },
    layOut(width) {
      const room = Math.max(SUN_SIZE, width - 2 * CARD_INSET);
      const picture = {
        width: room,
        height: shown ? CURVE_HEIGHT : 0,
        nodes: shown ? [course(room, shown)] : [],
      };
      return stacked([cardTop(theme, width, { title }), padded(picture, { left: CARD_INSET, bottom: 8 })]);
    },
  });
}
