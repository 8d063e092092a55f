import { amountSlider, amountSteppers } from '@/cards/kit/controls/amounts';
import { choiceSelect } from '@/cards/kit/controls/choices';
import { commandButtons } from '@/cards/kit/controls/commands';
import { motorCommands, tiltCommands } from '@/cards/kit/controls/domains/cover';
import { fanSpeed } from '@/cards/kit/controls/domains/fan';
import { numberAmount, SELECT_OPTION } from '@/cards/kit/controls/domains/helpers';
import { mediaCommands, usualMediaCommands, volumeControl } from '@/cards/kit/controls/domains/media-player';
import { toggleOrButtons, toggleSwitch } from '@/cards/kit/controls/domains/toggle';
import type { ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { mediaDescription } from '@/cards/kit/entities/now-playing';
import { actionControl, entityControl } from '@/entities/actions';
import { isActive } from '@/entities/active';
import { hasNoValue } from '@/entities/domains';
import { stateText } from '@/entities/state-text';
import { switchAction } from '@/entities/toggle';
import { domainOf, supports, textListAttribute } from '@/home-assistant/entity';
import type { Color } from '@/scene/nodes';
import { readScriptFields } from '@/snapshot/resources/script-fields';
import { controlEnd, joinedEnds, pillEnd, rowLook, textEnd } from './ends';
import type { ContentOf, EntityRowConfig, RowContent } from './entity-row';
import type { RowEnd } from './row-layout';

/** What a card's header toggle switches, and what a group must hold to have a switch. */
export const TOGGLE_DOMAINS = 'automation fan group humidifier input_boolean light switch valve'.split(' ');

const MOST_SLIDER_STEPS = 256;
const FAN_SWITCHES = 16 | 32;

/** The control, or the state where the entity offers none. */
export function endFor(subject: Subject, model: ControlModel | undefined): RowEnd {
  const state = stateText(subject.env, subject.entity);
  return model ? controlEnd(model, rowLook(subject), state) : textEnd(subject.env.theme, state);
}

export function toggleEnd(subject: Subject): RowEnd {
  const { entityId, state } = subject.entity;
  const hasTwoStates = ['on', 'off', 'open', 'closed'].includes(state) || hasNoValue(state);
  // Only these have no `turn_on` of their own domain, which the pair of buttons would call.
  const isSwitchOnly = ['cover', 'group', 'valve'].includes(domainOf(entityId));
  return endFor(subject, hasTwoStates ? (isSwitchOnly ? toggleSwitch : toggleOrButtons)(subject) : undefined);
}

export const toggleRow: ContentOf = (subject) => ({ end: toggleEnd(subject) });

export const groupRow: ContentOf = (subject) => {
  const canToggle = textListAttribute(subject.entity, 'entity_id').some((id) =>
    TOGGLE_DOMAINS.includes(domainOf(id)),
  );
  return { end: canToggle ? toggleEnd(subject) : endFor(subject, undefined) };
};

export const fanRow: ContentOf = (subject) => {
  const speed = supports(subject.entity, FAN_SWITCHES) ? undefined : fanSpeed(subject);
  return { end: speed ? endFor(subject, speed) : toggleEnd(subject) };
};

export const coverRow: ContentOf = (subject) => {
  const { entity } = subject;
  const buttons =
    commandButtons(subject, motorCommands(entity)) ?? commandButtons(subject, tiltCommands(entity));
  return { end: { ...endFor(subject, buttons), height: 48 } };
};

export const numberRow: ContentOf = (subject) => {
  const amount = numberAmount(subject);
  const { mode } = subject.entity.attributes;
  const steps = (amount.max - amount.min) / amount.step;
  if (mode === 'slider' || (mode === 'auto' && steps <= MOST_SLIDER_STEPS)) {
    return {
      end: endFor(subject, amountSlider(subject, amount)),
      secondary: stateText(subject.env, subject.entity),
    };
  }
  return { end: endFor(subject, amountSteppers(subject, [amount])) };
};

export const selectRow: ContentOf = (subject) => {
  const isAvailable = subject.entity.state !== 'unavailable';
  return { end: endFor(subject, isAvailable ? choiceSelect(subject, SELECT_OPTION) : undefined) };
};

export const mediaPlayerRow: ContentOf = (subject) => {
  const { env, entity } = subject;
  const commands = mediaCommands(entity);
  const wanted = usualMediaCommands(entity);
  const isPower = (name: string): boolean => name.startsWith('turn_');
  const power = commandButtons(subject, commands, wanted.filter(isPower));
  const playback = commandButtons(
    subject,
    commands,
    wanted.filter((name) => !isPower(name)),
  );
  const volume = isActive(entity) ? volumeControl(subject, { showMute: false }) : undefined;
  const ends = [volume, playback].flatMap((model) => (model ? endFor(subject, model) : []));
  const state = stateText(env, entity);
  return {
    secondary: (isActive(entity) && mediaDescription(env.locale, entity)) || state,
    end: power && endFor(subject, power),
    below: ends.length > 0 ? joinedEnds(ends) : undefined,
  };
};

/** The action that the label names, behind the row's `confirmation`. */
function actionEnd(
  { env, entity, name }: Subject,
  config: EntityRowConfig,
  way: 'on' | 'off',
  label: string,
  color?: Color,
): RowContent {
  const control = entityControl(env, entity, switchAction(entity, way), name, config.confirmation);
  const isPending = env.home.isPending(entity.entityId);
  return { end: pillEnd(env.theme, { label, control, color, look: isPending ? 'tinted' : 'plain' }) };
}

export const pressRow: ContentOf = (subject, config) =>
  actionEnd(subject, config, 'on', subject.env.locale.t('list.row.press'));

export const sceneRow: ContentOf = (subject, config) =>
  actionEnd(subject, config, 'on', config.action_name || subject.env.locale.t('list.row.activate'));

export const scriptRow: ContentOf = (subject, config) => {
  const { env, entity, name } = subject;
  const hasFields = readScriptFields(env.home, entity.entityId)?.all.length;
  if (entity.state === 'on')
    return actionEnd(subject, config, 'off', env.locale.t('list.row.cancel'), env.theme.error);
  const label = config.action_name || env.locale.t('list.row.run');
  if (!hasFields) return actionEnd(subject, config, 'on', label);
  // As on the server, its dialog asks for them, even if none is required.
  const control = actionControl(env, undefined, entity.entityId, name);
  return { end: pillEnd(env.theme, { label, control, look: 'plain' }) };
};

export const lockRow: ContentOf = (subject, config) => {
  const { env, entity } = subject;
  if (['locking', 'unlocking', 'opening'].includes(entity.state)) return { end: endFor(subject, undefined) };
  return entity.state === 'locked'
    ? actionEnd(subject, config, 'on', env.locale.t('list.row.unlock'))
    : actionEnd(subject, config, 'off', env.locale.t('list.row.lock'));
};
