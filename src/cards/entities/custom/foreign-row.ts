import { isEntityId } from '@/home-assistant/entity';
import type { RawConfig } from '../../card';
import { holdsScript } from '../../decluttering/scripted';
import { isPlainText } from '../../parts/plain-text';
import type { Row, RowContext } from '../row';

/** Options by which a card asks first or refuses. A named `template` may hold any of them. */
const GUARD = /^(confirm\w*|lock(ed)?|protect|pin|restrictions?|read_?only|template)$/;

/** A card among the rows. One that we cannot draw gives way to its entity's own row. */
export function foreignRow(config: RawConfig, context: RowContext): Row | null {
  const card = context.card(config);
  if (!card) return null;
  const { entity, icon, name } = config;
  const plainName = isPlainText(name) ? name : undefined;
  // The usual row's switch would get round the guard.
  const isGuarded = holdsScript(config, (value, key) => !!value && GUARD.test(key));
  const standIn = { entity, icon, name: plainName, ...(isGuarded && { type: 'simple-entity' }) };
  return (width) => {
    const size = { width, height: card.height(width) };
    const nodes = card.draw(size);
    const isStandIn = nodes.some((node) => node.kind === 'group' && node.card?.drawn === 'placeholder');
    const plain = isStandIn && isEntityId(entity) ? context.row(standIn) : null;
    return plain?.(width) ?? { ...size, nodes, breaks: card.breaks?.(width) };
  };
}
