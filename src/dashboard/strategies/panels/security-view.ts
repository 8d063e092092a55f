import { listField } from '@/cards/core/fields';
import { alertEntitiesField, alertStates, isUrgent } from '@/cards/kit/entities/alert-entities';
import { listedBy, namedItems } from '@/entities/inventory';
import { TOPICS } from '@/entities/topics';
import * as v from '@/libraries/valibot';
import { serverConfig } from '@/snapshot/resources/server';
import { headed, title } from '../configs';
import { favoriteCard, plainCard } from '../entity-cards';
import { defineStrategy, type Strategy } from '../strategy';
import { whileAlerting, whileAnyAlerts } from './alert-conditions';
import { deviceHeadings, viewByArea } from './by-area';

const schema = v.object({ alert_entities: alertEntitiesField, favorite_entities: listField(v.string()) });

const FULL_WIDTH = { grid_options: { columns: 12 } };

export const securityView: Strategy = defineStrategy(schema, (options, env) => {
  const { home } = env;
  const { t } = env.locale;
  const { rules } = TOPICS.security;
  const favorites = namedItems(home, options.favorite_entities).filter(
    (item) => !item.hidden && rules.some((rule) => rule(item)),
  );
  const view = viewByArea(env, {
    topic: 'security',
    cards: (items) => items.map(plainCard),
    lead: headed(title(t('generated.heading.favorites')), favorites.map(favoriteCard), { column_span: 2 }),
    rest: deviceHeadings(env),
  });

  const alerts = (options.alert_entities ?? []).filter(({ entity }) => alertStates(entity).length > 0);
  const alertCards = alerts.map((alert) => ({
    type: 'alert',
    entity: alert.entity,
    alert_color: isUrgent(home, alert) ? 'red' : 'amber',
    visibility: whileAlerting(alert),
    ...FULL_WIDTH,
  }));
  const logged = listedBy(home, [...rules, ...TOPICS.persons.rules]).map(({ id }) => id);
  const hasLog = logged.length > 0 && home.read(serverConfig)?.components.includes('logbook');
  const log = { type: 'logbook', target: { entity_id: logged }, hours_to_show: 24, ...FULL_WIDTH };
  const sections = [
    ...headed(title(t('generated.heading.activeAlerts')), alertCards, { visibility: whileAnyAlerts(alerts) }),
    ...headed(title(t('generated.heading.activity')), hasLog ? [log] : []),
  ];
  return { ...view, max_columns: 3, sidebar: sections.length > 0 ? { sections } : undefined };
});
