import { isActive } from '@/entities/active';
import { lookUp } from '@/entities/lookup';
import { stateText } from '@/entities/state-text';
import { textAttribute } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import { rect } from '@/scene/shapes';
import { controlTile } from '../adapters/control-tile';
import { defineCard, type CardKind } from '../card';
import { amountSlider, amountSteppers } from '../controls/amounts';
import { choiceSelect } from '../controls/choices';
import { commandButtons } from '../controls/commands';
import {
  MEDIA_SOUND_MODE,
  MEDIA_SOURCE,
  mediaCommands,
  volumeAmount,
} from '../controls/domains/media-player';
import type { ControlModel } from '../controls/model';
import type { Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { entityField, flagField, numberField, rawField, recordField, textField } from '../fields';
import { mediaDescription } from '../media-control/now-playing';
import { entityPicture } from '../parts/picture';
import { TILE_ICON_SIZE } from '../parts/tile-icon';
import { shortcutRows, shortcutsField } from './shortcuts';

const schema = z.object({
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
  shortcuts: shortcutsField,
});

type PlayerConfig = z.output<typeof schema>;
type Shows = (part: string) => boolean;

const HIDDEN_AT_FIRST = ['sound_mode', 'play_stop', 'shuffle', 'repeat'];
const PICTURE_AREA = rect(0, 0, TILE_ICON_SIZE, TILE_ICON_SIZE);

/** By the card's names for them, in the order shown. */
const COMMANDS: Record<string, string> = {
  shuffle: 'shuffle',
  prev: 'media_previous_track',
  play_pause: 'media_play_pause',
  play_stop: 'media_stop',
  next: 'media_next_track',
  repeat: 'repeat',
};

export const miniMediaPlayerCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, {}, (subject) => {
    const { entity } = subject;
    const shows: Shows = (part) => !(config.hide?.[part] ?? HIDDEN_AT_FIRST.includes(part));
    const isIdle = config.idle_view?.[`when_${entity.state}`] === true;
    const isOn = isActive(entity) && !isIdle;
    const playing =
      isOn && shows('controls') ? Object.keys(COMMANDS).filter(shows) : isIdle ? ['play_pause'] : [];
    const commands = [
      ...playing.flatMap((part) => COMMANDS[part] ?? []),
      ...(shows('power') ? ['power'] : []),
    ];
    const buttons = commandButtons(subject, mediaCommands(entity), commands);
    const about = [textAttribute(entity, 'media_title'), mediaDescription(context.locale, entity)];
    return controlTile(context, subject, {
      icon: config.icon,
      picture: isOn && config.artwork !== 'none' ? entityPicture(context, entity, PICTURE_AREA) : undefined,
      pictureRadius: 4,
      secondary: (isOn && shows('info') && about.filter(Boolean).join(' · ')) || stateText(context, entity),
      actions: { tap_action: config.tap_action && { url_path: config.tap_action.url, ...config.tap_action } },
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

function volume(subject: Subject, config: PlayerConfig, shows: Shows): ControlModel | undefined {
  const commands = mediaCommands(subject.entity);
  const replacement = config.replace_mute?.replace(/^play$/, 'play_pause').replace(/^stop$/, 'play_stop');
  const beside = shows('mute') ? [lookUp(COMMANDS, replacement) ?? 'volume_mute'] : [];
  const full = config.volume_stateless ? undefined : volumeAmount(subject.entity, config.volume_step);
  if (!full) return commandButtons(subject, commands, ['volume_down', 'volume_up', ...beside]);
  const [min, max] = [(config.min_volume ?? 0) / 100, (config.max_volume ?? 100) / 100];
  const amount = min >= 0 && min < max && max <= 1 ? { ...full, min, max } : full;
  const main = { ...amountSlider(subject, amount), whenCramped: amountSteppers(subject, [amount]) };
  const trailing = commandButtons(subject, commands, beside)?.buttons[0];
  return trailing ? { kind: 'row', main, trailing } : main;
}
