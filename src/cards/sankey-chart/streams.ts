import { lookUp } from '@/entities/lookup';
import { friendlyName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { textAttribute } from '@/home-assistant/entity';
import { partition, sumBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { seriesColor } from '@/scene/chart/paint';
import type { CardContext } from '../card';
import type { Stage, Stream } from '../energy/sankey/draw-sankey';
import { numberField } from '../fields';
import { cssColor } from '../series/custom-colors';
import type { Graph, SankeyNode } from './graph';

export const PREFIXES = { m: 1e-3, k: 1e3, M: 1e6, G: 1e9, T: 1e12 };

interface Amount {
  /** In the unit without its prefix. */
  value: number;
  unit: string;
}

function amountOf(context: CardContext, id: string, own: Partial<SankeyNode> = {}): Amount {
  const entity = readEntity(context, id);
  const written = own.unit_of_measurement ?? (entity && textAttribute(entity, 'unit_of_measurement')) ?? '';
  const [, prefix, unit = written] = /^([mkMGT])(Wh?|VA|[AVJLg])$/.exec(written) ?? [];
  const value = v.parse(numberField, own.attribute ? entity?.attributes[own.attribute] : entity?.state) ?? 0;
  return { value: value * (lookUp(PREFIXES, prefix) ?? 1), unit };
}

/** Each link, in its order, carries what its source has left and its target still lacks. Remainders come last. */
export function streamsOf(
  context: CardContext,
  { nodes, links }: Graph,
): { streams: Stream[]; unit: string } {
  const total = (ids: string[] = []): number => sumBy(ids, (id) => amountOf(context, id).value);
  const accounts = new Map(
    nodes.map((node, at) => {
      const isRemainder = node.type?.startsWith('remaining_') ?? false;
      const entity = isRemainder ? undefined : readEntity(context, node.id);
      const own = isRemainder ? { value: 0, unit: '' } : amountOf(context, node.id, node);
      const stage: Stage = {
        name: node.name ?? (entity ? friendlyName(entity) : node.id),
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
  return { streams, unit: [...accounts.values()].find(({ unit }) => unit)?.unit ?? '' };
}
