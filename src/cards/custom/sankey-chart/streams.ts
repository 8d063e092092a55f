import type { CardContext } from '@/cards/core/card';
import { numberField } from '@/cards/core/fields';
import type { Stage, Stream } from '@/cards/kit/energy/sankey/draw-sankey';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { textAttribute } from '@/home-assistant/entity';
import { partition, sumBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { seriesColor } from '@/scene/chart/paint';
import type { Graph, SankeyNode } from './graph';

export const PREFIXES = { m: 1e-3, k: 1e3, M: 1e6, G: 1e9, T: 1e12 };

interface Amount {
  /** In the unit without its prefix. NaN if the entity has no number. */
  value: number;
  unit: string;
}

function amountOf(context: CardContext, id: string, own: Partial<SankeyNode> = {}): Amount {
  const entity = readEntity(context, id);
  const written = own.unit_of_measurement ?? (entity && textAttribute(entity, 'unit_of_measurement')) ?? '';
  const [, prefix, unit = written] = /^([mkMGT])(Wh?|VA|[AVJLg])$/.exec(written) ?? [];
  const read = v.parse(numberField, own.attribute ? entity?.attributes[own.attribute] : entity?.state) ?? NaN;
  const value = (own.filters ?? []).reduce(
    (amount, { multiply = 1, divide = 1, offset = 0 }) => (amount * multiply) / divide + offset,
    read,
  );
  return { value: Math.max(0, value) * (lookUp(PREFIXES, prefix) ?? 1), unit };
}

export const sensorOf = ({ id, entity_id, type }: SankeyNode): string | undefined =>
  type?.startsWith('remaining_') ? undefined : (entity_id ?? id);

/** Each link, in its order, carries what its source has left and its target still lacks. Remainders come last. */
export function streamsOf(
  context: CardContext,
  { nodes, links }: Graph,
): { streams: Stream[] | undefined; unit: string } {
  const total = (ids: string[] = []): number => sumBy(ids, (id) => amountOf(context, id).value);
  const accounts = new Map(
    nodes.map((node, at) => {
      const sensor = sensorOf(node);
      const isRemainder = !sensor;
      const entity = sensor && readEntity(context, sensor);
      const own = sensor ? amountOf(context, sensor, node) : { value: 0, unit: '' };
      const stage: Stage = {
        name: entity
          ? entityName(context, entity, node.name)
          : typeof node.name === 'string'
            ? node.name
            : node.id,
        color: cssColor(context.theme, node.color) ?? seriesColor(context.theme, at),
        value: Math.max(0, own.value + total(node.add_entities) - total(node.subtract_entities)),
      };
      const room = isRemainder ? Infinity : stage.value;
      return [node.id, { stage, isRemainder, unit: own.unit, toGive: room, toTake: room }];
    }),
  );
  const [remaining, measured] = partition(links, ({ source, target }) =>
    [source, target].some((id) => accounts.get(id)?.isRemainder),
  );
  const streams = [...measured, ...remaining].flatMap((link) => {
    const [from, to] = [accounts.get(link.source), accounts.get(link.target)];
    if (!from || !to) return [];
    const value = Math.min(from.toGive, to.toTake, link.value ? total([link.value]) : Infinity);
    if (!(value > 0 && value < Infinity)) return [];
    from.toGive -= value;
    to.toTake -= value;
    if (to.isRemainder) to.toGive = to.stage.value += value;
    if (from.isRemainder && from.toGive === Infinity) from.stage.value += value;
    return { from: from.stage, to: to.stage, value };
  });
  const isUnknown =
    streams.length === 0 && [...accounts.values()].some(({ stage }) => Number.isNaN(stage.value));
  return {
    streams: isUnknown ? undefined : streams,
    unit: [...accounts.values()].find(({ unit }) => unit)?.unit ?? '',
  };
}
