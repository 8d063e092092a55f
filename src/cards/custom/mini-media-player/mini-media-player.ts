import { defineCard, type CardKind, type RawConfig } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import {
  entityField,
  flagField,
  listOf,
  numberField,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { controlTile } from '@/cards/custom/shared/control-tile';
import { earlyAction } from '@/cards/custom/shared/early-action';
import { playerCommands, playPause } from '@/cards/custom/shared/player-commands';
import { amountSlider, amountSteppers } from '@/cards/kit/controls/amounts';
import { choiceSelect } from '@/cards/kit/controls/choices';
import { commandButtons, type Commands } from '@/cards/kit/controls/commands';
import {
  MEDIA_SOUND_MODE,
  MEDIA_SOURCE,
  mediaCommands,
  volumeAmount,
} from '@/cards/kit/controls/domains/media-player';
import type { Button, ControlModel } from '@/cards/kit/controls/model';
import { serverButton, type Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { mediaDescription, mediaProgress, mediaTitle } from '@/cards/kit/entities/now-playing';
import { entityPicture, serverPicture } from '@/cards/kit/pictures/picture';
import { TILE_ICON_SIZE } from '@/cards/kit/tile/tile-icon';
import { isActive } from '@/entities/active';
import { clockDuration } from '@/entities/duration';
import { numberText, quantity } from '@/entities/quantity';
import { stateText } from '@/entities/state-text';
import { isEntityId, numberAttribute, textListAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { rect } from '@/scene/shapes';
import { MINUTE } from '@/time';
import { MINI_MEDIA_PLAYER } from './options';
import { shortcutRows, shortcutsField } from './shortcuts';

const schema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  icon_image: textField,
  artwork: textField,
  tts: recordField,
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

const HIDDEN_AT_FIRST = [
  'sound_mode',
  'play_stop',
  'shuffle',
  'repeat',
  'runtime',
  'runtime_remaining',
  'volume_level',
];
const GROUP_LISTS: Record<string, string> = {
  sonos: 'group_members',
  heos: 'group_members',
  media_player: 'group_members',
  squeezebox: 'sync_group',
};
const PICTURE_AREA = rect(0, 0, TILE_ICON_SIZE, TILE_ICON_SIZE);

const playStop = ({ state }: EntityState): string => (state === 'playing' ? 'media_stop' : 'media_play');

/** By the card's names for them, in the order shown. */
function playback(player: EntityState, shows: Shows): string[] {
  // Shuffle and repeat stay as long as the volume does.
  const hasPlace = (part: string): boolean =>
    shows('controls') || (shows('volume') && /shuffle|repeat/.test(part));
  return Object.entries({
    shuffle: 'shuffle',
    prev: 'media_previous_track',
    play_pause: playPause(player),
    play_stop: shows('play_pause') ? 'media_stop' : playStop(player),
    next: 'media_next_track',
    repeat: 'repeat',
  }).flatMap(([part, commands]) => (shows(part) && hasPlace(part) ? commands : []));
}

function commandsOf(player: EntityState, { toggle_power: toggles = true }: PlayerConfig): Commands {
  const commands = playerCommands(player);
  // The server's toggle wakes a player from standby, as a tile's button does.
  const { power } = mediaCommands(player);
  return toggles && power ? { ...commands, power } : commands;
}

export const miniMediaPlayerCard: CardKind = adapt(
  MINI_MEDIA_PLAYER,
  defineCard(schema, (config, context) =>
    subjectCard(context, { ...config, name: config.name || undefined }, {}, (subject) => {
      const { entity } = subject;
      const hide = config.hide ?? {};
      const shows: Shows = (part) => !(part in hide ? hide[part] : HIDDEN_AT_FIRST.includes(part));
      const isIdle = hasGoneIdle(entity, config, context.now);
      const isOn = isActive(entity) && !isIdle;
      const isThere = entity.state !== 'unavailable';
      const playing = isOn
        ? playback(entity, shows)
        : isIdle && entity.state === 'paused'
          ? ['media_play']
          : [];
      const commands = commandButtons(subject, commandsOf(entity, config), [
        ...playing,
        ...(shows('power') ? ['power'] : []),
      ]);
      const buttons = [...(commands?.buttons ?? []), ...dashboardButtons(subject, config, shows)];
      const about = isOn ? aboutMedia(subject, shows) : '';
      const state = shows(isOn ? 'info' : 'state_label') ? stateText(context, entity) : '';
      const artwork =
        isOn && config.artwork !== 'none' ? entityPicture(context, entity, PICTURE_AREA) : undefined;
      return controlTile(context, subject, {
        icon: config.icon,
        hidesIcon: !shows('icon'),
        picture:
          artwork ??
          (config.icon_image ? serverPicture(context, config.icon_image, PICTURE_AREA) : undefined),
        pictureRadius: 4,
        primary: shows('name') ? subject.name + othersInGroup(subject, config) : '',
        secondary: about || state,
        actions: { tap_action: earlyAction(config.tap_action) },
        inlineFeatures: !isOn && buttons.length > 0 && !config.shortcuts,
        controls: [
          buttons.length > 0 && { kind: 'buttons', buttons },
          isOn && shows('volume') && volume(subject, config, shows),
          isThere && shows('source') && choiceSelect(subject, MEDIA_SOURCE),
          isThere && shows('sound_mode') && choiceSelect(subject, MEDIA_SOUND_MODE),
          ...shortcutRows(subject, config.shortcuts),
        ],
      });
    }),
  ),
);

function hasGoneIdle(
  { state, attributes }: EntityState,
  { idle_view: when }: PlayerConfig,
  now: number,
): boolean {
  const minutes = (now - Date.parse(String(attributes.media_position_updated_at))) / MINUTE;
  return !!when?.[`when_${state}`] || (state !== 'playing' && minutes > (Number(when?.after) || Infinity));
}

/** The numbers come first, so that a long title cuts none of them off. */
function aboutMedia({ env: { locale, now }, entity }: Subject, shows: Shows): string {
  const length = numberAttribute(entity, 'media_duration') ?? 0;
  const progress = shows('progress') ? mediaProgress(entity, now) : undefined;
  const level =
    shows('volume') && shows('volume_level') ? numberAttribute(entity, 'volume_level') : undefined;
  const times =
    progress === undefined
      ? []
      : [
          shows('runtime') && `${clockDuration(progress * length, 2)} / ${clockDuration(length, 2)}`,
          shows('runtime_remaining') && `−${clockDuration((1 - progress) * length, 2)}`,
        ];
  return [
    ...times,
    level !== undefined && quantity(locale, numberText(locale, level * 100, 0), '%').text,
    ...(shows('info') ? [mediaTitle(entity), mediaDescription(locale, entity)] : []),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Text to speak is typed, and speakers are ticked, in the card on the server. */
function dashboardButtons(subject: Subject, config: PlayerConfig, shows: Shows): Button[] {
  const hasSpeakers = listOf(groupOptions(config).entities).length > 0 && shows('group_button');
  return [...(hasSpeakers ? ['speaker-multiple'] : []), ...(config.tts ? ['message-text'] : [])].map(
    (icon) => ({
      ...serverButton(subject, '', icon),
      tap: { kind: 'open' },
    }),
  );
}

function groupOptions(config: PlayerConfig): RawConfig {
  return { platform: 'sonos', show_group_count: true, ...config.sonos, ...config.speaker_group };
}

function groupSize(player: EntityState, { platform }: RawConfig): number {
  const list = lookUp(GROUP_LISTS, String(platform)) ?? `${String(platform)}_group`;
  return textListAttribute(player, list).length;
}

function othersInGroup({ env, entity }: Subject, config: PlayerConfig): string {
  const group = groupOptions(config);
  const leader = isEntityId(group.group_mgmt_entity) ? env.home.state(group.group_mgmt_entity) : undefined;
  const others = groupSize(leader ?? entity, group) - 1;
  return group.show_group_count && others > 0 ? ` +${numberText(env.locale, others)}` : '';
}

/** The card then sets each member's volume, with an offset for each, which takes several calls. */
function sharesVolume(player: EntityState, config: PlayerConfig): boolean {
  const group = groupOptions(config);
  return !!group.sync_volume && groupSize(player, group) > 1;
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
