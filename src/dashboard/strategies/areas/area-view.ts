import { textField } from '@/cards/core/fields';
import { inArea, primary, select, type Rule } from '@/entities/inventory';
import { entryOf } from '@/entities/place';
import * as v from '@/libraries/valibot';
import { areaRegistry } from '@/snapshot/resources/registries';
import { climateBadges, columnsView, headed, heading, missingAreaView } from '../configs';
import { cardWithControl } from '../entity-cards';
import { arranged } from '../ordering';
import { defineStrategy, type Strategy } from '../strategy';
import { groupsField } from './options';

const schema = v.object({ area: textField, groups_options: groupsField });

const inTurn = (...domains: string[]): Rule[] => domains.map((each) => primary(each));

const GROUPS = [
  { name: 'lights', icon: 'mdi:lamps', rules: inTurn('light') },
  {
    name: 'covers',
    icon: 'mdi:blinds-horizontal',
    rules: [primary('cover'), primary('binary_sensor', 'door garage_door window')],
  },
  {
    name: 'climate',
    icon: 'mdi:home-thermometer',
    rules: inTurn('climate', 'humidifier', 'water_heater', 'fan'),
  },
  { name: 'media_players', icon: 'mdi:multimedia', rules: inTurn('media_player') },
  { name: 'security', icon: 'mdi:security', rules: inTurn('alarm_control_panel', 'lock', 'camera') },
  { name: 'actions', icon: 'mdi:robot', rules: inTurn('script scene', 'automation') },
  {
    name: 'others',
    icon: 'mdi:shape',
    rules: inTurn(
      'vacuum',
      'lawn_mower',
      'valve',
      'switch button input_boolean input_button',
      'select number input_select input_number counter timer timer_list',
    ),
  },
] as const;

export const areaView: Strategy = defineStrategy(schema, (options, env) => {
  const items = inArea(env.home, options.area);
  const area = entryOf(env.home, areaRegistry, options.area);
  if (!area) return missingAreaView(options.area);
  const sections = GROUPS.flatMap(({ name, icon, rules }) =>
    headed(
      heading(env.locale.t(`generated.heading.${name}`), { icon }),
      arranged(select(items, [...rules]), options.groups_options?.[name]).map((item) =>
        cardWithControl(env, item),
      ),
    ),
  );
  return { ...columnsView(sections), badges: climateBadges(area) };
});
