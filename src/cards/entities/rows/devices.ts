import { actionControl, type Control } from '@/entities/actions';
import { isActive } from '@/entities/active';
import { hasNoValue } from '@/entities/domains';
import { stateText } from '@/entities/state-text';
import { domainOf, supports, textListAttribute } from '@/home-assistant/entity';
import type { Color } from '@/scene/nodes';
import { amountSlider, amountSteppers } from '../../controls/amounts';
import { choiceSelect } from '../../controls/choices';
import { commandButtons } from '../../controls/commands';
import { motorCommands, tiltCommands } from '../../controls/domains/cover';
import { fanSpeed } from '../../controls/domains/fan';
import { numberAmount, SELECT_OPTION } from '../../controls/domains/helpers';
import { mediaCommands, usualMediaCommands, volumeControl } from '../../controls/domains/media-player';
import { toggleOrButtons, toggleSwitch } from '../../controls/domains/toggle';
import type { ControlModel } from '../../controls/model';
import type { Subject } from '../../controls/subject';
import { mediaDescription } from '../../media-control/now-playing';
import { controlEnd, joinedEnds, pillEnd, rowLook, textEnd } from '../ends';
import type { ContentOf, EntityRowConfig, RowContent } from '../entity-row';
import type { RowEnd } from '../row-layout';

/** What a card's header toggle switches, and what a group must hold to have a switch. */
export const TOGGLE_DOMAINS = 'automation fan group humidifier input_boolean light switch valve'.split(' ');

const MOST_SLIDER_STEPS = 256;
const FAN_SWITCHES = 16 | 32;

/** The control, or the state where the entity offers none. */
export function endFor(subject: Subject, model: ControlModel | undefined): RowEnd {
  const state = stateText(subject.s, subject.entity);
  return model ? controlEnd(model, rowLook(subject), state) : textEnd(subject.s.theme, state);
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
      secondary: stateText(subject.s, subject.entity),
    };
  }
  return { end: endFor(subject, amountSteppers(subject, [amount])) };
};

export const selectRow: ContentOf = (subject) => {
  const isAvailable = subject.entity.state !== 'unavailable';
  return { end: endFor(subject, isAvailable ? choiceSelect(subject, SELECT_OPTION) : undefined) };
};

export const mediaPlayerRow: ContentOf = (subject) => {
  const { s, entity } = subject;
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
  const state = stateText(s, entity);
  return {
    secondary: (isActive(entity) && mediaDescription(s.locale, entity)) || state,
    end: power && endFor(subject, power),
    below: ends.length > 0 ? joinedEnds(ends) : undefined,
  };
};

/** The entity's one action, behind the row's `confirmation`. */
function actionEnd(
  { s, entity, name }: Subject,
  config: EntityRowConfig,
  label: string,
  color?: Color,
): RowContent {
  const action = { action: 'toggle', confirmation: config.confirmation };
  const control: Control | undefined = actionControl(s, action, entity.entityId, name);
  const isPending = s.home.isPending(entity.entityId);
  return { end: pillEnd(s.theme, { label, control, color, look: isPending ? 'tinted' : 'plain' }) };
}

export const pressRow: ContentOf = (subject, config) =>
  actionEnd(subject, config, subject.s.locale.t('list.row.press'));

export const sceneRow: ContentOf = (subject, config) =>
  actionEnd(subject, config, config.action_name || subject.s.locale.t('list.row.activate'));

export const scriptRow: ContentOf = (subject, config) => {
  const { locale, theme } = subject.s;
  return subject.entity.state === 'on'
    ? actionEnd(subject, config, locale.t('list.row.cancel'), theme.error)
    : actionEnd(subject, config, config.action_name || locale.t('list.row.run'));
};

export const lockRow: ContentOf = (subject, config) => {
  const { s, entity } = subject;
  if (['locking', 'unlocking', 'opening'].includes(entity.state)) return { end: endFor(subject, undefined) };
  return actionEnd(
    subject,
    config,
    s.locale.t(entity.state === 'locked' ? 'list.row.unlock' : 'list.row.lock'),
  );
};
