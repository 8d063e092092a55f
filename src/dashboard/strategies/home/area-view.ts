import type { RawConfig } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import { inArea, isPrimary, ofKind, primary, select, type Listed, type Rule } from '@/entities/inventory';
import { deviceWith, entryOf } from '@/entities/place';
import { TOPICS } from '@/entities/topics';
import { groups } from '@/libraries/d3-array';
import { partition } from '@/libraries/es-toolkit';
import { panels } from '@/snapshot/resources/dashboards';
import { areaRegistry } from '@/snapshot/resources/registries';
import {
  climateBadges,
  columnsView,
  emptyView,
  goTo,
  grid,
  headed,
  heading,
  missingAreaView,
  OWN_NAME,
  subtitle,
} from '../configs';
import { batteryBadge, cardWithControl, lightSwitches } from '../entity-cards';
import type { Strategy } from '../strategy';

const LISTED_TOPICS = ['light', 'climate', 'security', 'media_players'] as const;
const isScene = primary('scene');
const isAutomation = primary('automation');
const isBattery = ofKind('sensor', 'battery');
/** What these take is not listed again under its device. */
const CLAIMS: Rule[] = [
  ...[...LISTED_TOPICS, 'persons' as const].flatMap((topic) => TOPICS[topic].rules),
  isScene,
  isAutomation,
];

export const homeAreaView: Strategy = (options, env) => {
  const { home } = env;
  const { t } = env.locale;
  const area = entryOf(home, areaRegistry, String(options.area));
  const items = inArea(home, String(options.area));
  const available = home.read(panels);
  if (!area) return missingAreaView(options.area);
  const cardsOf = (chosen: Listed[]): RawConfig[] => chosen.map((item) => cardWithControl(env, item));

  const topics = LISTED_TOPICS.flatMap((topic) => {
    const chosen = select(items, TOPICS[topic].rules);
    const link = topic === 'media_players' ? 'media-players' : available?.[topic] && `/${topic}`;
    const head = heading(t(`generated.topic.${topic}`), {
      icon: TOPICS[topic].icon,
      tap_action: link && goTo(link),
      badges: topic === 'light' ? lightSwitches(env, area, chosen) : undefined,
    });
    return headed(head, cardsOf(chosen));
  });
  const devices = deviceSections(
    env,
    items.filter((item) => !CLAIMS.some((claims) => claims(item))),
  );
  const sections = [
    ...topics,
    ...headed(
      heading(t('generated.heading.scenes'), { icon: 'mdi:palette' }),
      cardsOf(items.filter(isScene)),
    ),
    // A blank line across all columns makes the devices start a row of their own.
    ...(devices.length > 0 ? [grid([subtitle('')], { column_span: 3 }), ...devices] : []),
    ...headed(
      heading(t('generated.heading.automations'), { icon: 'mdi:robot' }),
      cardsOf(items.filter(isAutomation)),
    ),
  ];
  if (sections.length === 0) return emptyView(env, 'area', area.icon ?? 'mdi:shape-square-rounded-plus');
  return { ...columnsView(sections), badges: climateBadges(area) };
};

/** One for each device, with its battery in the heading, and last one for what has no device. */
function deviceSections(env: Environment, items: Listed[]): RawConfig[] {
  const { t } = env.locale;
  const ownedFirst = partition(items, ({ deviceId }) => deviceId !== undefined).flat();
  return groups(ownedFirst, (item) => deviceWith(env.home, item)).flatMap(([device, members]) => {
    const [batteries, rest] = partition(members, isBattery);
    const name = device
      ? (device.name ?? t('generated.heading.unnamedDevice'))
      : t('generated.heading.others');
    const badges = batteries.slice(0, 1).map(batteryBadge);
    const cards = rest.filter(isPrimary).map((item) => ({ ...cardWithControl(env, item), name: OWN_NAME }));
    return headed(heading(name, { badges }), cards);
  });
}
