import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, flagField, rawField, textField } from '@/cards/core/fields';
import { summaryTile } from '@/cards/kit/tile/summary-tile';
import type { Control } from '@/entities/actions';
import { isActive } from '@/entities/active';
import { stateColor } from '@/entities/color';
import { switchAction } from '@/entities/toggle';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

const schema = v.object({
  entities: v.pipe(v.array(entityField), v.nonEmpty()),
  title: textField,
  color: rawField,
  vertical: flagField,
});

export const toggleGroupCard: CardKind = defineCard(schema, (config, context) => {
  const { home, locale } = context;
  const members = config.entities.flatMap((entityId) => home.state(entityId) ?? []);
  const active = members.filter((member) => isActive(member));
  const [on, total] = [active.length, config.entities.length];
  const tally = locale.t(`generated.group.${on === 0 ? 'allOff' : on === total ? 'allOn' : 'someOn'}`, {
    on,
    total,
  });
  const control = groupControl(context, members, active, config.title);
  return summaryTile(context, {
    icon: 'mdi:power',
    color: active[0] && (config.color ?? stateColor(context, active[0])),
    disc: true,
    ground: 'bare',
    primary: config.title || tally,
    secondary: config.title ? tally : undefined,
    vertical: config.vertical,
    pending: config.entities.some((entityId) => home.isPending(entityId)),
    ...(context.iconOnly ? { iconControl: control } : { row: control }),
  });
});

/** Off if any is on, else on. The first entity's domain names the service, so only its kind is switched. */
function groupControl(
  { locale }: CardContext,
  members: EntityState[],
  active: EntityState[],
  title: string | undefined,
): Control | undefined {
  const domain = domainOf(members[0]?.entityId ?? '');
  const reachable = members.filter(
    (each) => domainOf(each.entityId) === domain && each.state !== 'unavailable',
  );
  if (!reachable[0]) return undefined;
  const { phrase, tap } = switchAction(reachable[0], active.length > 0 ? 'off' : 'on');
  const state = tap.expect?.[0]?.state;
  const changing = active.length > 0 ? reachable.filter((each) => isActive(each)) : reachable;
  return {
    label: locale.t(phrase, { name: title || locale.t('generated.group.all') }),
    tap: {
      ...tap,
      target: { entity_id: reachable.map(({ entityId }) => entityId) },
      expect: changing.map(({ entityId }) => ({ entityId, state })),
    },
  };
}
