import * as z from '@/libraries/zod';
import type { CardKind } from '../card';
import { wrapped } from '../conditional/conditional';
import { isRecord, listField } from '../fields';
import { expanding } from '../parts/expansion';
import { renderedValue } from '../parts/template';
import { placeholderCard } from '../placeholder/placeholder';

const SUFFIX = /_template$/;
const overridesField = listField(z.record(z.string(), z.unknown()));

/** card-templater: the card inside, in which the server renders `name_template` into `name`. */
export const cardTemplater: CardKind = (config, context) =>
  expanding(context, (spend) => {
    let isComplete = true;
    function result(template: unknown): unknown {
      const value = renderedValue(context, template);
      isComplete &&= value !== undefined;
      spend(JSON.stringify(value ?? '').length);
      return value;
    }
    function filled(value: unknown): unknown {
      if (Array.isArray(value)) return value.map(filled);
      if (!isRecord(value)) return value;
      if ('string_template' in value) return result(value.string_template);
      return Object.fromEntries(
        Object.entries(value).map(([key, item]) =>
          SUFFIX.test(key) ? [key.replace(SUFFIX, ''), result(item)] : [key, filled(item)],
        ),
      );
    }
    const card = filled(config.card);
    const changesStates = overridesField
      .parse(config.entities)
      ?.some((each) => each.state_template ?? each.attributes);
    // A card that lacks an option could act on the wrong thing.
    return isComplete && !changesStates && isRecord(card)
      ? wrapped(context.card(card))
      : placeholderCard(config, context);
  });
