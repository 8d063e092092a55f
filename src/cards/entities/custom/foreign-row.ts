import { isEntityId } from '@/home-assistant/entity';
import type { RawConfig } from '../../card';
import { isPlainText } from '../../parts/plain-text';
import type { Row, RowContext } from '../row';

/** A card among the rows. One that we cannot draw gives way to its entity's own row. */
export function foreignRow(config: RawConfig, context: RowContext): Row | null {
  const card = context.card(config);
  if (!card) return null;
  const { entity, icon, name } = config;
  const plainName = isPlainText(name) ? name : undefined;
  return (width) => {
    const size = { width, height: card.height(width) };
    const nodes = card.draw(size);
    const isStandIn = nodes.some((node) => node.kind === 'group' && node.card?.drawn === 'placeholder');
    const plain = isStandIn && isEntityId(entity) ? context.row({ entity, icon, name: plainName }) : null;
    return plain?.(width) ?? { ...size, nodes, breaks: card.breaks?.(width) };
  };
}
