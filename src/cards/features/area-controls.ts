import type { CardContext, RawConfig } from '@/cards/core/card';
import { listField } from '@/cards/core/fields';
import type { Button, ButtonsModel } from '@/cards/kit/controls/model';
import { subjectOf } from '@/cards/kit/controls/subject';
import { isActive } from '@/entities/active';
import { stateColor } from '@/entities/color';
import { hasNoValue } from '@/entities/domains';
import { entityIcon } from '@/entities/icon';
import { inArea, isPrimary, statesOf } from '@/entities/inventory';
import { readEntity } from '@/entities/read';
import { switchAction } from '@/entities/toggle';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { areaRegistry } from '@/snapshot/resources/registries';
import type { AreaHost } from './draw-feature';

const COVER_CLASSES = [
  'shutter',
  'blind',
  'curtain',
  'shade',
  'awning',
  'garage',
  'gate',
  'door',
  'window',
  'damper',
] as const;

/** What an area has one button for, in the order in which they are offered. */
const KINDS = [
  ...(['light', 'fan'] as const).map((domain) => ({ key: domain, noun: domain, domain })),
  ...COVER_CLASSES.map((noun) => ({ key: `cover-${noun}`, noun, domain: 'cover' })),
  { key: 'switch', noun: 'switch', domain: 'switch' } as const,
];
const MOST_BY_DEFAULT = 4;

const controlList = listField(
  v.union([v.string(), v.mapped(v.object({ entity_id: v.string() }), (each) => each.entity_id)]),
);

/** The buttons, with the ids of the entities that they switch. */
export function areaControls(
  config: RawConfig,
  host: AreaHost,
): { model?: ButtonsModel; entityIds: string[] } {
  const listed = v.parse(controlList, config.controls);
  const groups = (listed ?? KINDS.map(({ key }) => key))
    .map((key) => groupOf(key, host))
    .filter((group) => group !== undefined)
    .slice(0, listed ? undefined : MOST_BY_DEFAULT);
  const buttons = groups.map((group) => groupButton(host.context, group));
  return {
    model: buttons.length > 0 ? { kind: 'buttons', buttons } : undefined,
    entityIds: groups.flatMap(({ members }) => members.map(({ entityId }) => entityId)),
  };
}

interface Group {
  name: string;
  members: EntityState[];
  /** The member whose state stands for all: an active one if there is any. */
  lead: EntityState;
  /** The lead as its icon is chosen, without an icon of its own where it stands for a kind. */
  face: EntityState;
}

function groupOf(key: string, { context, areaId, excludedEntities = [] }: AreaHost): Group | undefined {
  const { home, locale } = context;
  const kind = KINDS.find((each) => each.key === key);
  if (!kind) {
    const entity = excludedEntities.includes(key) ? undefined : readEntity(context, key);
    return entity && { name: subjectOf(context, entity).name, members: [entity], lead: entity, face: entity };
  }
  const listed = inArea(home, areaId).filter(
    (each) =>
      each.domain === kind.domain &&
      (kind.domain !== 'cover' || each.deviceClass === kind.noun) &&
      isPrimary(each) &&
      !excludedEntities.includes(each.id),
  );
  const members = statesOf(home, listed);
  const lead =
    members.find((each) => isActive(each)) ?? members.find((each) => !hasNoValue(each.state)) ?? members[0];
  if (!lead) return undefined;
  const area = home.read(areaRegistry)?.find(({ id }) => id === areaId)?.name ?? areaId;
  const attributes = kind.domain === 'cover' ? { device_class: kind.noun } : {};
  const face = { ...lead, entityId: `${kind.domain}.`, attributes };
  return { name: locale.t(`control.area.${kind.noun}`, { area }), members, lead, face };
}

function groupButton(context: CardContext, { name, members, lead, face }: Group): Button {
  const { t } = context.locale;
  const { phrase, tap } = switchAction(lead, isActive(lead) ? 'off' : 'on');
  const look = {
    icon: entityIcon(context, face),
    selected: isActive(lead),
    color: stateColor(context, lead),
  };
  const label = t(phrase, { name });
  const reachable = members.filter(({ state }) => state !== 'unavailable');
  if (reachable.length === 0) return { ...look, label: t('control.notNow', { action: label }) };
  const state = tap.expect?.[0]?.state;
  const changing = reachable.filter((each) => isActive(each) === isActive(lead));
  const target = { entity_id: reachable.map(({ entityId }) => entityId) };
  return {
    ...look,
    label,
    tap: { ...tap, target, expect: changing.map(({ entityId }) => ({ entityId, state })) },
  };
}
