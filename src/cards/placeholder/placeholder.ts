import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { stateText } from '@/entities/state-text';
import type { Card, CardContext, RawConfig } from '../card';
import { noticeCard } from '../parts/notice';
import { isPlainText } from '../parts/plain-text';

/** Stands in the slot of a card that only the server can draw. */
export function placeholderCard(config: RawConfig, context: CardContext): Card {
  const entity = typeof config.entity === 'string' ? context.home.state(config.entity) : undefined;
  const title = [config.title, config.name].find(isPlainText);
  const notice = entity
    ? {
        icon: entityIcon(context, entity),
        title: title ?? entityName(context, entity),
        detail: stateText(context, entity),
        entityId: entity.entityId,
      }
    : {
        icon: 'open-in-new',
        title: title ?? kindName(config),
        detail: context.locale.t('card.opensOnServer'),
      };
  return { ...noticeCard(context, notice), drawn: 'placeholder' };
}

function kindName(config: RawConfig): string {
  const words = String(config.type)
    .replace(/^custom:|-card$/g, '')
    .replace(/[-_]/g, ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
