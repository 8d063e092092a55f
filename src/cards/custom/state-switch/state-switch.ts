import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { matchesScreen } from '@/cards/core/conditions/screen';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { textField } from '@/cards/core/fields';
import { conditionally } from '@/cards/kit/layout/container';
import { isTemplate, renderedText } from '@/cards/kit/templates/template';
import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';

/** Its template may read any key of the config. */
const upstream: Upstream = {
  project: 'thomasloven/lovelace-state-switch',
  release: '1.9.6',
  options: { followed: '*', style: 'transition transition_time' },
};

const schema = v.looseObject({
  entity: textField,
  template: textField,
  default: textField,
  states: v.anyRecord,
});

export const stateSwitchCard: CardKind = adapt(
  upstream,
  defineCard(schema, (config, context) => {
    const names = Object.keys(config.states);
    const choices = [presentState(config, context), config.default];
    const shown = choices.find((name) => name !== undefined && names.includes(name));
    return shown === undefined ? null : conditionally(context.card(config.states[shown]));
  }),
);

/** A widget has no `hash` and no `deviceID`, so those show their default. */
function presentState(config: v.InferOutput<typeof schema>, context: CardContext): string | undefined {
  const { home } = context;
  const { entity = '', template } = config;
  if (entity === 'user') return home.read(currentUser)?.name;
  if (entity === 'group') return home.read(currentUser)?.isAdmin ? 'admin' : 'user';
  if (entity === 'mediaquery')
    return Object.keys(config.states).find((query) => matchesScreen(query, context));
  if (entity === 'template' || isTemplate(entity))
    return renderedText(context, isTemplate(entity) ? entity : template, { config })?.trim();
  return home.state(entity)?.state;
}
