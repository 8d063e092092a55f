import { isActive } from '@/entities/active';
import { lookUp } from '@/entities/lookup';
import { stateText } from '@/entities/state-text';
import { textListAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { rect } from '@/scene/shapes';
import { controlTile } from '../adapters/control-tile';
import { earlyAction } from '../adapters/early-action';
import { playerCommands, playPause } from '../adapters/player-commands';
import { defineCard, type CardKind } from '../card';
import { amountSlider, amountSteppers } from '../controls/amounts';
import { choiceSelect } from '../controls/choices';
import { commandButtons, type Commands } from '../controls/commands';
import {
  MEDIA_SOUND_MODE,
  MEDIA_SOURCE,
  mediaCommands,
  volumeAmount,
} from '../controls/domains/media-player';
import type { ControlModel } from '../controls/model';
import { serverButton, type Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { entityField, flagField, numberField, rawField, recordField, textField } from '../fields';
import { mediaDescription, mediaTitle } from '../media-control/now-playing';
import { entityPicture } from '../parts/picture';
import { TILE_ICON_SIZE } from '../parts/tile-icon';
import { shortcutRows, shortcutsField } from './shortcuts';

const schema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  artwork: textField,
  tap_action: recordField,
  hide: recordField,
  idle_view: recordField,
  volume_stateless: flagField,
  volume_step: numberField,
  min_volume: numberField,
  max_volume: numberField,
  replace_mute: textField,
  toggle_power: flagField,
  speaker_group: recordField,
  sonos: recordField,
  shortcuts: shortcutsField,
});

type PlayerConfig = v.InferOutput<typeof schema>;
type Shows = (part: string) => boolean;

const HIDDEN_AT_FIRST = ['sound_mode', 'play_stop', 'shuffle', 'repeat'];
const PICTURE_AREA = rect(0, 0, TILE_ICON_SIZE, TILE_ICON_SIZE);

const playStop = ({ state }: EntityState): string => (state === 'playing' ? 'media_stop' : 'media_play');

/** By the card's names for them, in the order shown. */
function playback(player: EntityState, shows: Shows): string[] {
  return Object.entries({
    shuffle: 'shuffle',
    prev: 'media_previous_track',
    play_pause: playPause(player),
    play_stop: shows('play_pause') ? 'media_stop' : playStop(player),
    next: 'media_next_track',
    repeat: 'repeat',
  }).flatMap(([part, commands]) => (shows(part) ? commands : []));
}

function commandsOf(player: EntityState, { toggle_power: toggles = true }: PlayerConfig): Commands {
  const commands = playerCommands(player);
  // The server's toggle wakes a player from standby, as a tile's button does.
  const { power } = mediaCommands(player);
  return toggles && power ? { ...commands, power } : commands;
}

export const miniMediaPlayerCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, {}, (subject) => {
    const { entity } = subject;
    const shows: Shows = (part) => !(config.hide?.[part] ?? HIDDEN_AT_FIRST.includes(part));
    const isIdle = config.idle_view?.[`when_${entity.state}`] === true;
    const isOn = isActive(entity) && !isIdle;
    const playing = isOn && shows('controls') ? playback(entity, shows) : isIdle ? ['media_play_pause'] : [];
    const buttons = commandButtons(subject, commandsOf(entity, config), [
      ...playing,
      ...(shows('power') ? ['power'] : []),
    ]);
    const about = [mediaTitle(entity), mediaDescription(context.locale, entity)];
    return controlTile(context, subject, {
      icon: config.icon,
      picture: isOn && config.artwork !== 'none' ? entityPicture(context, entity, PICTURE_AREA) : undefined,
      pictureRadius: 4,
      secondary: (isOn && shows('info') && about.filter(Boolean).join(' · ')) || stateText(context, entity),
      actions: { tap_action: earlyAction(config.tap_action) },
      inlineFeatures: !isOn && !!buttons && !config.shortcuts,
      controls: [
        buttons,
        isOn && shows('volume') && volume(subject, config, shows),
        isOn && shows('source') && choiceSelect(subject, MEDIA_SOURCE),
        isOn && shows('sound_mode') && choiceSelect(subject, MEDIA_SOUND_MODE),
        ...shortcutRows(subject, config.shortcuts),
      ],
    });
  }),
);

/** The card then sets each member's volume, with an offset for each, which takes several calls. */
function sharesVolume(player: EntityState, config: PlayerConfig): boolean {
  const { sync_volume: syncs, platform } = { ...config.sonos, ...config.speaker_group };
  const lists = ['group_members', 'sync_group', `${String(platform)}_group`];
  return Boolean(syncs) && lists.some((list) => textListAttribute(player, list).length > 1);
}

function volume(subject: Subject, config: PlayerConfig, shows: Shows): ControlModel | undefined {
  const { entity } = subject;
  if (sharesVolume(entity, config))
    return { kind: 'buttons', buttons: [serverButton(subject, '', 'volume-high')] };
  const commands = mediaCommands(entity);
  const replacements = {
    play: 'media_play_pause',
    play_pause: 'media_play_pause',
    stop: 'media_stop',
    play_stop: playStop(entity),
    next: 'media_next_track',
  };
  const beside = shows('mute') ? [lookUp(replacements, config.replace_mute) ?? 'volume_mute'] : [];
  const { volume_stateless: isStateless, volume_step: step } = config;
  const knowsStep = !!step && entity.attributes.volume_level != null;
  const full = isStateless && !knowsStep ? undefined : volumeAmount(entity, step);
  if (!full) return commandButtons(subject, commands, ['volume_down', 'volume_up', ...beside]);
  const [min, max] = [(config.min_volume ?? 0) / 100, (config.max_volume ?? 100) / 100];
  const amount = min >= 0 && min < max && max <= 1 ? { ...full, min, max } : full;
  const steppers = amountSteppers(subject, [amount]);
  const main = isStateless ? steppers : { ...amountSlider(subject, amount), whenCramped: steppers };
  const trailing = commandButtons(subject, commands, beside)?.buttons[0];
  return main && trailing ? { kind: 'row', main, trailing } : main;
}
