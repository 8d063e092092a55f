import { defineCard, type CardContext } from '@/cards/core/card';
import type { Options } from '@/cards/core/declared-options';
import { listField, rawField, recordField } from '@/cards/core/fields';
import { resolveAll } from '@/cards/kit/layout/container';
import { rendered } from '@/cards/kit/templates/template';
import * as v from '@/libraries/valibot';
import { part, unfolded } from './unfolded';

/** A tab stays closed until the server has rendered the flag. A template that fails is false. */
function closes(flag: unknown, context: CardContext): boolean {
  const { value, error } = rendered(context, flag);
  if (typeof flag !== 'string') return !!flag;
  return value === undefined ? !error : String(value).trim().toLowerCase() === 'true';
}

export const tabbed = defineCard(
  v.object({
    attributes: recordField,
    tabs: listField(v.object({ attributes: recordField, card: rawField })),
  }),
  (config, context) =>
    unfolded(
      (config.tabs ?? []).flatMap(({ attributes, card }) => {
        const { label, hide, disable } = { ...config.attributes, ...attributes };
        const isClosed = [hide, disable].map((flag) => closes(flag, context)).includes(true);
        return isClosed ? [] : part(label, resolveAll([card], context), context);
      }),
    ),
);

export function tabbedOptions(followed: string): Options {
  const attributes = { followed, style: 'icon stacked isFadingIndicator minWidth isMinWidthIndicator' };
  return {
    nested: { attributes, tabs: { followed: 'card', nested: { attributes }, style: 'styles' } },
    style: 'options styles',
  };
}
