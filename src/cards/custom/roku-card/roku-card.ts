import { defineCard, type Card, type CardContext } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { flagField, listField, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { actionButton, controlTile } from '@/cards/custom/shared/control-tile';
import { helperAction } from '@/cards/custom/shared/early-action';
import { joined } from '@/cards/custom/shared/joined';
import { drawButton } from '@/cards/kit/controls/draw/buttons';
import type { Button } from '@/cards/kit/controls/model';
import { lookOf, type Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { capitalised } from '@/entities/words';
import { textAttribute } from '@/home-assistant/entity';
import { mapValues } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { isKnownIcon } from '@/scene/icon';
import { columns, rect } from '@/scene/shapes';

const keySchema = v.object({ show: flagField, tap_action: rawField });
const appSchema = v.object({ app: textField, name: textField, icon: textField, tap_action: rawField });
const schema = v.looseObject({
  entity: textField,
  remote: textField,
  name: rawField,
  tv: flagField,
  apps: listField(appSchema),
});

type Config = v.InferOutput<typeof schema>;
type KeyRow = (Button | undefined)[];

/** By the command that each sends. */
const KEY_ICONS = {
  back: 'arrow-left',
  info: 'asterisk',
  home: 'home',
  up: 'chevron-up',
  down: 'chevron-down',
  left: 'chevron-left',
  right: 'chevron-right',
  select: 'checkbox-blank-circle',
  reverse: 'rewind',
  play: 'play-pause',
  forward: 'fast-forward',
  volume_mute: 'volume-mute',
  volume_down: 'volume-minus',
  volume_up: 'volume-plus',
  power: 'power',
};
const VOLUME_KEYS = ['volume_mute', 'volume_down', 'volume_up'] as const;
const KEY = { height: 42, gap: 8, margin: 12 };

const KEY_OPTIONS: Options = { followed: 'show tap_action', style: 'hold_action double_tap_action' };

const UPSTREAM: Upstream = {
  project: 'iantrich/roku-card',
  release: '1.2.4',
  options: {
    followed: 'entity remote name tv',
    nested: {
      ...mapValues(KEY_ICONS, () => KEY_OPTIONS),
      apps: { followed: 'app name icon tap_action', style: 'image hold_action double_tap_action' },
    },
    style: 'theme haptic',
  },
};

/**
 * A remote control, which people also point at other players through each key's action. An app shows its
 * name in place of an image, and screen readers get the keys' English names.
 */
export const rokuCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) =>
    subjectCard(
      context,
      { ...config, entity: config.entity ?? v.parse(v.string(), config.remote) },
      {},
      (subject) => {
        const secondary = textAttribute(subject.entity, 'app_name');
        const head = controlTile(context, subject, { secondary, controls: [] });
        return joined(context, [head, keypad(context, subject, keyRows(subject, config))]);
      },
    ),
  ),
);

function keyRows(subject: Subject, config: Config): KeyRow[] {
  const remote = config.remote ?? subject.entity.entityId.replace(/^\w+/, 'remote');
  const optionsOf = (command: string): Partial<v.InferOutput<typeof keySchema>> =>
    v.parsed(keySchema, config[command]) ?? {};
  function key(command: keyof typeof KEY_ICONS): Button | undefined {
    const { show, tap_action: own } = optionsOf(command);
    const action = helperAction(own) ?? call('remote.send_command', remote, { command });
    const label = capitalised(command.replace('_', ' '));
    return show === false ? undefined : actionButton(subject, action, { icon: KEY_ICONS[command] }, label);
  }
  const app = (at: number): Button | undefined => appKey(subject, config.apps?.[at]);
  const hasVolume = config.tv || VOLUME_KEYS.some((command) => optionsOf(command).show);
  const hasPower = config.tv || optionsOf('power').show;
  return [
    [key('back'), key('info'), key('home')],
    [app(0), key('up'), app(1)],
    [key('left'), key('select'), key('right')],
    [app(2), key('down'), app(3)],
    [key('reverse'), key('play'), key('forward')],
    [...(hasVolume ? VOLUME_KEYS.map(key) : []), hasPower ? key('power') : undefined].filter(Boolean),
  ].filter((row) => row.some(Boolean));
}

function appKey(subject: Subject, config: v.InferOutput<typeof appSchema> | undefined): Button | undefined {
  if (!config || !(config.app ?? config.tap_action)) return undefined;
  const { app, icon, tap_action: own } = config;
  const name =
    config.name ?? app ?? capitalised(icon?.replace(/^\w+:/, '').replace(/-/g, ' ') ?? subject.name);
  const action =
    helperAction(own) ?? call('media_player.select_source', subject.entity.entityId, { source: app });
  return actionButton(subject, action, isKnownIcon(icon) ? { icon } : { text: name }, name);
}

function call(service: string, entityId: string, data: object): object {
  return { action: 'perform-action', perform_action: service, target: { entity_id: entityId }, data };
}

function keypad(context: CardContext, subject: Subject, rows: KeyRow[]): Card {
  const look = lookOf(subject, context.theme.primary);
  function line(keys: KeyRow, width: number): Block {
    const area = rect(0, 0, width, KEY.height);
    // Left stays on the left in a language whose drawing is mirrored.
    const ordered = context.locale.rightToLeft ? [...keys].reverse() : keys;
    const nodes = columns(area, keys.length, KEY.gap).flatMap((cell, at) => {
      const button = ordered[at];
      return button ? drawButton(cell, button, look) : [];
    });
    return { ...area, nodes };
  }
  const { margin } = KEY;
  return blockCard(context, {
    masonrySize: rows.length,
    layOut: (width) =>
      padded(
        stacked(
          rows.map((keys) => line(keys, width - 2 * margin)),
          KEY.gap,
        ),
        { left: margin, right: margin, bottom: margin },
      ),
  });
}
