import * as v from '@/libraries/valibot';
import { currentUser } from '@/snapshot/resources/server';
import type { TemplateVariables } from '@/snapshot/resources/template';
import type { CardContext, CardKind } from '../card';
import { wrapped } from '../conditional/conditional';
import { isRecord, listField } from '../fields';
import { expanding } from '../parts/expansion';
import { renderedValue } from '../parts/template';
import { placeholderCard } from '../placeholder/placeholder';

const SUFFIX = /_template$/;
const overridesField = listField(v.anyRecord);

/** The card reads a text in these as YAML. */
const YAML_OPTIONS = ['entities', 'state_filter', 'cards'];

/** `user` is an object here, and only a name in other cards. */
function variablesFor(template: unknown, { home }: CardContext): TemplateVariables {
  const user = /\buser\b/.test(String(template)) ? home.read(currentUser) : undefined;
  return user ? { user: { id: user.id, name: user.name, is_admin: user.isAdmin } } : {};
}

/** card-templater: the card inside, in which the server renders `name_template` into `name`. */
export const cardTemplater: CardKind = (config, context) =>
  expanding(context, (spend) => {
    let isComplete = true;
    function result(template: unknown, key: string): unknown {
      const value = renderedValue(context, template, variablesFor(template, context));
      isComplete &&= value != null && !(typeof value === 'string' && YAML_OPTIONS.includes(key));
      spend(JSON.stringify(value ?? '').length);
      return typeof value === 'string' && /^(true|false)$/i.test(value)
        ? value.toLowerCase() === 'true'
        : value;
    }
    function filled(value: unknown): unknown {
      if (Array.isArray(value)) return value.map(filled);
      if (!isRecord(value)) return value;
      if ('string_template' in value) return result(value.string_template, 'string');
      return Object.fromEntries(
        Object.entries(value).map(([key, item]) => {
          const name = key.replace(SUFFIX, '');
          return [name, name === key ? filled(item) : result(item, name)];
        }),
      );
    }
    const card = filled(config.card);
    const changesStates = v
      .parse(overridesField, config.entities)
      ?.some((each) => each.state_template ?? each.attributes);
    const isList = isRecord(card) && ['entities', 'glance'].includes(String(card.type));
    // A card that lacks an option could act on the wrong thing.
    return isComplete && !changesStates && isRecord(card)
      ? wrapped(context.card(isList ? { entities: config.entities, ...card } : card))
      : placeholderCard(config, context);
  });
