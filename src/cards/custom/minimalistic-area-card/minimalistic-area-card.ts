import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, rawField, textField } from '@/cards/core/fields';
import { entitySymbol, type Cell } from '@/cards/custom/shared/cells';
import { roomLayout } from '@/cards/custom/shared/room-layout';
import { unlessScripted } from '@/cards/custom/shared/scripted';
import { formattedValue } from '@/cards/custom/shared/value-format';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { entityList } from '@/cards/kit/entities/entity-list';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { inArea, isPrimary } from '@/entities/inventory';
import { entityName } from '@/entities/name';
import { entryOf } from '@/entities/place';
import { readEntity } from '@/entities/read';
import { domainOf } from '@/home-assistant/entity';
import { partition } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { opaque } from '@/scene/color';
import { areaRegistry } from '@/snapshot/resources/registries';

const entry = v.object({
  entity: v.string(),
  icon: textField,
  attribute: textField,
  prefix: textField,
  suffix: textField,
  show_state: flagField,
  tap_action: rawField,
});

const schema = v.object({
  title: textField,
  area: textField,
  background_color: rawField,
  hide_unavailable: flagField,
  force_dialog: flagField,
  tap_action: rawField,
  entities: entityList(entry),
});

const upstream: Upstream = {
  project: 'junalmeida/homeassistant-minimalistic-area-card',
  release: '1.2.0',
  options: {
    followed: 'title area background_color hide_unavailable force_dialog tap_action',
    nested: {
      entities: {
        followed: 'entity icon attribute prefix suffix show_state tap_action',
        style: 'state_color hold_action double_tap_action',
      },
    },
    style: 'image darken_image camera_view shadow state_color hold_action double_tap_action',
    unsupported: 'camera_image',
  },
};

type AreaConfig = v.InferOutput<typeof schema>;
type Entry = Partial<v.InferOutput<typeof entry>> & { entity: string };

const TOGGLE_DOMAINS = 'automation fan group humidifier input_boolean light switch'.split(' ');

const isSensor = ({ entity, attribute }: Entry): boolean =>
  Boolean(attribute) || domainOf(entity).endsWith('sensor');

/** minimalistic-area-card: an area's readings above the icons of its devices. */
export const minimalisticAreaCard: CardKind = adapt(
  upstream,
  unlessScripted(
    defineCard(schema, (config, context) => {
      const { home } = context;
      const members = config.area && !config.entities ? inArea(home, config.area).filter(isPrimary) : [];
      const entries = config.entities ?? members.map(({ id }) => ({ entity: id }));
      const title = config.title ?? entryOf(home, areaRegistry, config.area)?.name;
      const name = title ?? context.locale.t('action.dashboard');
      const ground = cssColor(context.theme, config.background_color);
      return roomLayout(context, {
        title,
        ground: ground && opaque(ground),
        control: spokenControl(context, config.tap_action, { name }),
        groups: partition(entries, isSensor).map((some) =>
          some.flatMap((each) => cellOf(context, config, each)),
        ),
        across: 5,
      });
    }),
  ),
);

function cellOf(context: CardContext, config: AreaConfig, each: Entry): Cell[] {
  const entity = readEntity(context, each.entity);
  if (!entity || (config.hide_unavailable && entity.state === 'unavailable')) return [];
  const { attribute, prefix, suffix } = each;
  const value = formattedValue(context, entity, { attribute });
  const state = attribute ? [prefix, value, suffix].filter(Boolean).join(' ') : value;
  const hasValue = each.show_state !== false && (attribute || domainOf(each.entity) === 'sensor');
  const toggles = !config.force_dialog && !attribute && TOGGLE_DOMAINS.includes(domainOf(each.entity));
  const action = each.tap_action ?? (toggles ? { action: 'toggle' } : undefined);
  const name = entityName(context, entity);
  return [
    {
      ...entitySymbol(context, entity, each.icon),
      value: hasValue ? state : undefined,
      control: spokenControl(context, action, { entityId: each.entity, name, state }),
    },
  ];
}
