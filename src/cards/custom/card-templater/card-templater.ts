import type { CardContext, CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { expanding } from '@/cards/core/expansion';
import { isRecord } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { wrapped } from '@/cards/kit/layout/container';
import { renderedValue } from '@/cards/kit/templates/template';
import { currentUser } from '@/snapshot/resources/server';
import type { TemplateVariables } from '@/snapshot/resources/template';

const SUFFIX = /_template$/;

const upstream: Upstream = {
  project: 'gadgetchnnel/lovelace-card-templater',
  release: '0.4.0',
  options: {
    followed: 'card entity',
    nested: { entities: { followed: '*', unsupported: 'state_template attributes' } },
    unsupported: 'entity_row',
  },
};

/** The card reads a text in these as YAML. */
const YAML_OPTIONS = ['entities', 'state_filter', 'cards'];

/** `user` is an object here, and only a name in other cards. */
function variablesFor(template: unknown, { home }: CardContext): TemplateVariables {
  const user = /\buser\b/.test(String(template)) ? home.read(currentUser) : undefined;
  return user ? { user: { id: user.id, name: user.name, is_admin: user.isAdmin } } : {};
}

/** card-templater: the card inside, in which the server renders `name_template` into `name`. */
export const cardTemplater: CardKind = adapt(upstream, (config, context) =>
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
    // A card that lacks an option could act on the wrong thing.
    if (!isComplete || !isRecord(card)) throw new LeftToServer();
    const isList = ['entities', 'glance'].includes(String(card.type));
    return wrapped(context.card(isList ? { entities: config.entities ?? config.entity, ...card } : card));
  }),
);
