import type { CardKind } from '@/cards/core/card';
import { flagField, numberField, recordField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { unlessScripted } from '@/cards/custom/shared/scripted';
import { blankCard } from '@/cards/kit/layout/blank-card';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { buttonBubble } from './button';
import { buttonsStack } from './buttons-stack';
import { calendarBubble } from './calendar';
import { groundColor } from './colors';
import { defineBubble } from './define-bubble';
import { climateBubble, coverBubble, mediaPlayerBubble, selectBubble } from './devices';
import { popUpHeader } from './pop-up-header';
import { declared } from './upstream';

const separator = defineBubble(
  {},
  ({ context }) => ({ ground: undefined, rule: groundColor(context.theme) }),
  { followed: 'entity name icon rows sub_button' },
);

const bottomButtons = defineBubble(
  { hide_main_background: flagField },
  (_, options) => ({
    name: undefined,
    icon: undefined,
    ...(options.hide_main_background && { ground: undefined }),
  }),
  { followed: 'entity rows sub_button' },
);

const kinds: Record<string, CardKind> = {
  button: buttonBubble,
  calendar: calendarBubble,
  climate: climateBubble,
  cover: coverBubble,
  'empty-column': () => blankCard(),
  'horizontal-buttons-stack': buttonsStack,
  'media-player': mediaPlayerBubble,
  // A pop-up is a subview, and never shows where it is declared.
  'pop-up': () => null,
  'pop-up-header': popUpHeader,
  select: selectBubble,
  separator,
  'sub-buttons': (config, context) =>
    bottomButtons(
      { ...config, sub_button: { ...v.parse(recordField, config.sub_button), main: [] } },
      context,
    ),
};

/** `styles` is a JavaScript template, which can also write the card's words or act. */
const BEYOND_STYLING = /\$\{[^]*\b(innerText|innerHTML|textContent|addEventListener|callService|onclick)\b/;

/** Each `card_type` declares its own options. A module is a script too, and the config has only its name. */
export const bubbleCard: CardKind = declared(
  { followed: '*', choices: { modules: 'default !default' } },
  unlessScripted((config, context) => {
    const kind = lookUp(kinds, String(config.card_type));
    if (!kind || BEYOND_STYLING.test(String(config.styles))) throw new LeftToServer();
    const card = kind(config, context);
    // Its own `columns` count four across a section.
    const columns = 3 * (v.parse(numberField, config.columns) || 4);
    return card && { ...card, grid: { ...card.grid, columns } };
  }),
);
