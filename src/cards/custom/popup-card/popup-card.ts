import type { CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';

/** It defines a dialog, and draws nothing in the view whatever its options are. */
export const popupCard: CardKind = adapt(
  { project: 'thomasloven/hass-browser_mod', release: '3.6.1', options: {} },
  () => null,
);
