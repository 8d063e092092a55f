import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Row } from '@/cards/core/row';
import { rowListCard } from '@/cards/custom/shared/row-list';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import type { Button, SwitchModel } from '@/cards/kit/controls/model';
import { callOn, subjectOf, type Outcome, type Subject } from '@/cards/kit/controls/subject';
import { stateBadge } from '@/cards/kit/entities/state-badge';
import { controlEnd, joinedEnds, rowLook } from '@/cards/rows/ends';
import { rowLayout } from '@/cards/rows/row-layout';
import { secondsIn, splitDuration } from '@/entities/duration';
import { relativeTime } from '@/entities/relative-time';
import { stateText } from '@/entities/state-text';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { formatTime } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import type { CallTap } from '@/scene/tap';
import { irrigationControllers } from './controllers';

const schema = v.object({
  name: textField,
  show_controllers: textField,
  always_show_zones: flagField,
  always_show_sequences: flagField,
});

const upstream: Upstream = {
  project: 'rgc99/irrigation-unlimited-card',
  release: '2026.5.0',
  options: {
    followed: 'name show_controllers always_show_zones always_show_sequences',
    // A zone's timeline starts folded, and a widget keeps no state for a fold.
    style: 'show_timeline_history show_timeline_scheduled',
  },
};

/** irrigation-unlimited-card: each controller and its zones, with the next or present run. */
export const irrigationCard: CardKind = adapt(
  upstream,
  defineCard(schema, (config, context) => {
    const wanted = config.show_controllers?.split(',').map((id) => id.trim());
    const controllers = irrigationControllers(context.home).filter(
      ({ ids }) => !config.show_controllers || ids.some((id) => wanted?.includes(id)),
    );
    // The card asks the integration for its entities, so it also finds those that were given other ids.
    if (controllers.length === 0) throw new LeftToServer();
    const rows = controllers.flatMap(({ entity, zones, sequences }) => [
      wateringRow(context, entity, false),
      ...[...(config.always_show_zones ? zones : []), ...(config.always_show_sequences ? sequences : [])].map(
        (each) => wateringRow(context, each, true),
      ),
    ]);
    return rowListCard(context, config.name, rows);
  }),
);

function wateringRow(context: CardContext, entity: EntityState, canRun: boolean): Row {
  const subject = subjectOf(context, entity);
  const { name } = subject;
  const state = runText(subject);
  const buttons = runButtons(subject, canRun);
  const ends = [
    ...(buttons.length > 0 ? [{ kind: 'buttons', buttons } as const] : []),
    enabledSwitch(subject),
  ];
  return rowLayout(context.theme, {
    badge: (area) => stateBadge(context, entity, { color: 'state' }, area),
    name,
    secondary: state,
    end: joinedEnds(ends.map((model) => controlEnd(model, rowLook(subject)))),
    control: spokenControl(context, undefined, { entityId: entity.entityId, name, state }),
  });
}

function runText({ env, entity }: Subject): string {
  const { locale } = env;
  const timeOf = (attribute: string): number => Date.parse(textAttribute(entity, attribute) ?? '');
  const lengthOf = (attribute: string): number => secondsIn(textAttribute(entity, attribute) ?? '');
  const end = timeOf('current_start') + 1000 * lengthOf('current_duration');
  if (entity.state === 'on' && end) return locale.t('list.calendar.until', { end: formatTime(locale, end) });
  const start = timeOf('next_start');
  if (entity.state !== 'off' || !start || !isReady(entity)) return stateText(env, entity);
  const length = splitDuration(locale, (lengthOf('next_duration') || 0) / 60, 'min');
  return `${relativeTime(env, start)} · ${length}`;
}

const isReady = ({ attributes }: EntityState): boolean =>
  !['disabled', 'blocked', 'suspended'].includes(String(attributes.status));

const call = (entity: EntityState, service: string, becomes?: Outcome): CallTap => ({
  ...callOn(entity, service, undefined, becomes),
  domain: 'irrigation_unlimited',
});

/** A run opens a valve, so it is confirmed first. */
function runButtons({ env: { locale }, entity, name }: Subject, canRun: boolean): Button[] {
  if (entity.state === 'on')
    return [{ icon: 'stop', label: locale.t('control.do.cancel', { name }), tap: call(entity, 'cancel') }];
  const tap = { ...call(entity, 'manual_run'), confirm: {} };
  return canRun && isReady(entity)
    ? [{ icon: 'play', label: locale.t('control.do.start', { name }), tap }]
    : [];
}

function enabledSwitch({ env: { locale }, entity, name }: Subject): SwitchModel {
  const on = entity.attributes.enabled === true;
  return {
    kind: 'switch',
    on,
    label: locale.t(on ? 'custom.disable' : 'custom.enable', { name }),
    tap: call(entity, on ? 'disable' : 'enable', { attributes: { enabled: !on } }),
  };
}
