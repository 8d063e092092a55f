import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { noticeCard } from '@/cards/kit/text/notice';
import type { Environment } from '@/entities/environment';
import { isEntityId, textListAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';

export function emptyCard(context: CardContext, title: string | undefined, isLoading: boolean = false): Card {
  const { t } = context.locale;
  const detail = t(isLoading ? 'card.loading' : 'custom.nothingMatches');
  return noticeCard(context, { icon: 'filter-outline', title: title ?? t('custom.list'), detail });
}

/** `a:b` is the attribute `b` inside `a`. */
export function attributeAt({ attributes }: EntityState, path: string): unknown {
  const step = (value: unknown, key: string): unknown =>
    typeof value === 'object' ? lookUp(value as RawConfig, key) : undefined;
  return path.split(':').reduce(step, attributes);
}

export function membersOf(groupId: string, { home }: Environment): string[] {
  const group = isEntityId(groupId) ? home.state(groupId) : undefined;
  return group ? textListAttribute(group, 'entity_id') : [];
}
