import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, rawField } from '@/cards/core/fields';
import { alertEntitiesField } from '@/cards/kit/entities/alert-entities';
import { summaryTile } from '@/cards/kit/tile/summary-tile';
import { actionControl } from '@/entities/actions';
import { listedBy, withStates, type Item, type Rule } from '@/entities/inventory';
import { TOPICS, type TopicName } from '@/entities/topics';
import * as v from '@/libraries/valibot';
import { SUMMARIES } from './summaries';

const schema = v.object({
  // An Overview that was taken over in an earlier release still has the earlier name.
  summary: v.preprocess(
    (name) => (name === 'lights' ? 'light' : name),
    v.picklist(Object.keys(TOPICS) as TopicName[]),
  ),
  alert_entities: alertEntitiesField,
  vertical: flagField,
  tap_action: rawField,
});

export const homeSummaryCard: CardKind = defineCard(schema, (config, context) => {
  const { summary, alert_entities: alerts = [], tap_action: action = { action: 'none' } } = config;
  const { icon, color, rules } = TOPICS[summary];
  const members = (only: Rule = () => true): Item[] =>
    withStates(context.home, listedBy(context.home, rules).filter(only));
  const primary = context.locale.t(`generated.topic.${summary}`);
  return summaryTile(context, {
    icon,
    color,
    ground: summary === 'alerts' ? 'tinted' : undefined,
    primary,
    secondary: SUMMARIES[summary](context, members, alerts),
    vertical: config.vertical,
    control: actionControl(context, action, undefined, primary),
  });
});
