import { adapt, type Options } from '@/cards/core/declared-options';

const STYLE = 'card_mod fill_container icon_animation hold_action double_tap_action';

/** Declares one of Mushroom's cards, chips or badges. */
export function mushroom<Context, Result>(
  options: Options,
  adapter: Parameters<typeof adapt<Context, Result>>[1],
): ReturnType<typeof adapt<Context, Result>> {
  const project = 'piitaya/lovelace-mushroom';
  return adapt({ project, release: '5.5.1', options: { style: STYLE, ...options } }, adapter);
}

/** Templates are given the whole config, and so can read any key of it. */
export const WHOLE_CONFIG = '*';
