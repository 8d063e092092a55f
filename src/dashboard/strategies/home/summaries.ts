import type { RawConfig } from '@/cards/core/card';
import { flagField, listField, textField } from '@/cards/core/fields';
import type { AlertEntity } from '@/cards/kit/entities/alert-entities';
import type { Environment } from '@/entities/environment';
import { listedBy, namedItems, primary } from '@/entities/inventory';
import { TOPICS, type TopicName } from '@/entities/topics';
import { min } from '@/libraries/d3-array';
import { compact } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { panels } from '@/snapshot/resources/dashboards';
import { energySetup, importsFromGrid } from '@/snapshot/resources/energy';
import { areaRegistry } from '@/snapshot/resources/registries';
import { goTo, type Maybe } from '../configs';

export const shortcutsField = listField(
  v.object({
    type: textField,
    key: textField,
    hidden: flagField,
    path: textField,
    label: textField,
    icon: textField,
    color: textField,
  }),
);

type Shortcut = NonNullable<v.InferOutput<typeof shortcutsField>>[number];

/** Each hides itself while it has nothing to count, and from all but admins. */
export const CHORE_CARDS: RawConfig[] = [
  { type: 'repairs', hide_empty: true, tap_action: goTo('/config/repairs') },
  { type: 'updates', hide_empty: true, tap_action: goTo('/config/updates') },
  { type: 'discovered-devices', hide_empty: true },
];

export function summaryCard(summary: TopicName, path: string, alerts: AlertEntity[] = []): RawConfig {
  return {
    type: 'home-summary',
    summary,
    tap_action: goTo(path),
    alert_entities: alerts.length > 0 ? alerts : undefined,
  };
}

/** The summaries and the owner's shortcuts in the owner's order, and then the summaries that it leaves out. */
export function summaryCards(env: Environment, shortcuts: Shortcut[], alerts: AlertEntity[]): RawConfig[] {
  const waiting = new Map(Object.entries(builtInCards(env, alerts)));
  const chosen = shortcuts.map(({ type, key = '', hidden, path = '', label, icon, color }) => {
    if (type !== 'summary') return { type: 'shortcut', label, icon, color, tap_action: goTo(path) };
    const card = waiting.get(key);
    waiting.delete(key);
    return !hidden && card;
  });
  return compact([...chosen, ...waiting.values()]);
}

/** By the key that the settings know each by. A card is there only if the home has something for it. */
function builtInCards(
  { home, locale }: Environment,
  alerts: AlertEntity[],
): Record<string, Maybe<RawConfig>> {
  const areas = home.read(areaRegistry) ?? [];
  const available = home.read(panels) ?? {};
  const has = (topic: TopicName): boolean =>
    TOPICS[topic].rules.some((rule) => listedBy(home, [rule]).length > 0);
  const panelCard = (topic: TopicName, hasContent: boolean = has(topic)): Maybe<RawConfig> =>
    available[topic] && hasContent && summaryCard(topic, `/${topic}`, topic === 'security' ? alerts : []);
  const areaSensors = namedItems(
    home,
    areas.flatMap((area) => [area.temperatureEntityId, area.humidityEntityId]),
  );
  const weather = min(listedBy(home, [primary('weather')]), ({ id }) => id);
  return {
    light: panelCard('light'),
    climate: panelCard('climate', areaSensors.length > 0 || has('climate')),
    security: panelCard('security'),
    media_players: has('media_players') && summaryCard('media_players', 'media-players'),
    maintenance: panelCard('maintenance'),
    weather: weather !== undefined && {
      type: 'tile',
      entity: weather,
      name: locale.t('generated.heading.weather'),
      state_content: ['temperature', 'state'],
    },
    energy: available.energy && panelCard('energy', importsFromGrid(home.read(energySetup))),
  };
}
