import type { Command, Commands } from '@/cards/kit/controls/commands';
import { mediaCommands } from '@/cards/kit/controls/domains/media-player';
import { isAssumed } from '@/cards/kit/controls/subject';
import { hasNoValue } from '@/entities/domains';
import { supports, type EntityState } from '@/home-assistant/entity';

function nextRepeat({ attributes: { repeat } }: EntityState): [value: string, phrase: Command['phrase']] {
  if (repeat === 'all') return ['one', 'control.do.repeatOne'];
  return repeat === 'one' ? ['off', 'control.do.repeatOff'] : ['all', 'control.do.repeatAll'];
}

/** Custom cards go through the repeat modes in another order than a tile, and count standby as on. */
export function playerCommands(player: EntityState): Commands {
  const commands = mediaCommands(player);
  const [repeat, phrase] = nextRepeat(player);
  const { repeat: usual, turn_off: off } = commands;
  const isOn = player.state !== 'off' && !hasNoValue(player.state);
  return {
    ...commands,
    ...(usual && { repeat: { ...usual, phrase, data: { repeat }, becomes: { attributes: { repeat } } } }),
    ...(off && isOn && { power: { ...off, supported: supports(player, 256) } }),
  };
}

/** A player that does not report back may be doing either, so it gets both buttons. */
export function playPause(player: EntityState): string[] {
  return isAssumed(player) ? ['media_play', 'media_pause'] : ['media_play_pause'];
}
