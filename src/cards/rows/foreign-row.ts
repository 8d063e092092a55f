import type { RawConfig } from '@/cards/core/card';
import type { Row, RowContext } from '@/cards/core/row';
import { holdsScript } from '@/cards/kit/templates/holds-script';
import { isTemplate } from '@/cards/kit/templates/template';
import { isPlainText } from '@/cards/kit/text/plain-text';
import { restrictsTaps } from '@/cards/kit/tile/tile-controls';
import { isEntityId } from '@/home-assistant/entity';
import { rowKind } from './kinds';

/** Options by which a card asks first or refuses. A named `template` may hold any of them. */
const GUARD = /^(confirm\w*|lock(ed)?|protect|pin|restrictions?|read_?only|template)$/;

/** A card among the rows. One that we cannot draw gives way to its entity's own row. */
export function foreignRow(config: RawConfig, context: RowContext): Row | null {
  const card = context.card(config);
  if (!card) return null;
  const { entity, icon, name } = config;
  // The name may be that of another value than the entity's state.
  const plainName =
    isPlainText(name) && !(config.attribute || config.state || isTemplate(config.template))
      ? name
      : undefined;
  // The usual row's switch would get round a guard, or act where a custom row has chosen its own controls.
  const isInert =
    !!rowKind(String(config.type), context) ||
    restrictsTaps(config) ||
    holdsScript(config, (value, key) => !!value && GUARD.test(key));
  // The real card may not run a script or press a button at one tap.
  const confirmation = /^(script|(input_)?button)\./.test(String(entity));
  const standIn = { entity, icon, name: plainName, confirmation, ...(isInert && { type: 'simple-entity' }) };
  return (width) => {
    const size = { width, height: card.height(width) };
    const nodes = card.draw(size);
    const isStandIn = nodes.some((node) => node.kind === 'group' && node.card?.drawn === 'placeholder');
    const plain = isStandIn && isEntityId(entity) ? context.row(standIn) : null;
    return plain?.(width) ?? { ...size, nodes, breaks: card.breaks?.(width) };
  };
}
