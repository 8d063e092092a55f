import { lookUp } from '@/entities/lookup';
import * as v from '@/libraries/valibot';
import type { CardKind } from '../card';
import { flagField, numberField } from '../fields';
import { blankCard } from '../parts/blank-card';
import { unlessScripted } from '../parts/unless-scripted';
import { placeholderCard } from '../placeholder/placeholder';
import { buttonBubble } from './button';
import { buttonsStack } from './buttons-stack';
import { calendarBubble } from './calendar';
import { groundColor } from './colors';
import { defineBubble } from './define-bubble';
import { climateBubble, coverBubble, mediaPlayerBubble, selectBubble } from './devices';

const separator = defineBubble({}, ({ context }) => ({
  ground: undefined,
  rule: groundColor(context.theme),
}));

const subButtonsOnly = defineBubble({ hide_main_background: flagField }, (_, options) =>
  options.hide_main_background ? { ground: undefined } : {},
);

const kinds: Record<string, CardKind> = {
  button: buttonBubble,
  calendar: calendarBubble,
  climate: climateBubble,
  cover: coverBubble,
  'empty-column': () => blankCard(),
  'horizontal-buttons-stack': buttonsStack,
  'media-player': mediaPlayerBubble,
  select: selectBubble,
  separator,
  'sub-buttons': (config, context) =>
    subButtonsOnly({ ...config, show_icon: false, show_name: false }, context),
};

/** `styles` is a JavaScript template, which can also write the card's words or act. */
const BEYOND_STYLING = /\$\{[^]*\b(innerText|innerHTML|textContent|addEventListener|callService|onclick)\b/;

export const bubbleCard: CardKind = (config, context) => {
  // A pop-up is a subview, and never shows where it is declared.
  if (config.card_type === 'pop-up') return null;
  const kind = lookUp(kinds, String(config.card_type));
  const isDrawn = kind && !BEYOND_STYLING.test(String(config.styles));
  const card = (isDrawn ? unlessScripted(kind) : placeholderCard)(config, context);
  // Its own `columns` count four across a section.
  const columns = 3 * (v.parse(numberField, config.columns) || 4);
  return card && { ...card, grid: { ...card.grid, columns } };
};
