import { namedColor } from '@/entities/color';
import { formatTime } from '@/i18n/format';
import { textAttribute } from '@/home-assistant/entity';
import { range } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import type { SceneNode } from '@/scene/nodes';
import { box, centred, group, rect, vector, whole } from '@/scene/shapes';
import type { Card, CardContext, CardKind } from '../card';
import { subjectCard } from '../controls/subject-card';
import { recordField, textField } from '../fields';
import { padded, stacked } from '../parts/block';
import { blockCard, CARD_INSET } from '../parts/block-card';
import { cardTop } from '../parts/card-title';
import { placeholderCard } from '../placeholder/placeholder';
import { joined } from './joined';
import { readingsPart } from './readings';

const DAY_MS = 86_400_000;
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

/** Options for another place or moment than the server's. */
const ELSEWHERE = ['latitude', 'longitude', 'time_zone', 'now'];

/** horizon-card and sun-card. The server knows only the next of each moment, so those are the times shown. */
export const sunCard: CardKind = (config, context) => {
  const { locale, now } = context;
  if (ELSEWHERE.some((key) => config[key] != null)) return placeholderCard(config, context);
  const fields = v.parse(recordField, config.fields) ?? {};
  return subjectCard(context, { entity: 'sun.sun' }, {}, ({ entity }) => {
    const timeOf = (attribute: string): number => Date.parse(textAttribute(entity, attribute) ?? '');
    const readings = MOMENTS.filter(([field, attribute]) => fields[field] !== false && timeOf(attribute)).map(
      ([field, attribute]) => ({
        name: locale.t(`custom.sun.${field}`),
        value: formatTime(locale, timeOf(attribute)),
      }),
    );
    // From solar midnight to solar midnight, as 0 to 1.
    const shareOfDay = (time: number): number =>
      ((((time - timeOf('next_noon')) / DAY_MS + 0.5) % 1) + 1) % 1 || 0;
    const course = coursePart(
      context,
      v.parse(textField, config.title),
      shareOfDay(timeOf('next_rising')),
      shareOfDay(now),
    );
    return joined(context, [course, ...readingsPart(context, readings)]);
  });
};

function coursePart(context: CardContext, title: string | undefined, rise: number, present: number): Card {
  const { theme, locale } = context;
  const heightAt = (share: number): number =>
    CURVE_HEIGHT / 2 + ((CURVE_HEIGHT - SUN_SIZE) / 2) * Math.cos(2 * Math.PI * share);
  function course(width: number): SceneNode {
    const xAt = (share: number): number => SUN_SIZE / 2 + share * (width - SUN_SIZE);
    const path = (from: number, to: number): string =>
      `M${range(41)
        .map((step) => from + ((to - from) * step) / 40)
        .map((share) => `${xAt(share).toFixed(1)} ${heightAt(share).toFixed(1)}`)
        .join('L')}`;
    const area = whole({ width, height: CURVE_HEIGHT });
    const isUp = heightAt(present) <= heightAt(rise);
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
      const picture = { width: room, height: CURVE_HEIGHT, nodes: [course(room)] };
      return stacked([cardTop(theme, width, { title }), padded(picture, { left: CARD_INSET, bottom: 8 })]);
    },
  });
}
