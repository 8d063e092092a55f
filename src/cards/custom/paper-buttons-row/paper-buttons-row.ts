import type { RawConfig } from '@/cards/core/card';
import { adapt, followedOptions, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord, recordField, textField } from '@/cards/core/fields';
import type { RowContext } from '@/cards/core/row';
import { inCase } from '@/cards/custom/shared/letter-case';
import { merged } from '@/cards/custom/shared/merged';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { badgeColor } from '@/cards/kit/entities/state-badge';
import { stacked, wrapped } from '@/cards/kit/layout/block';
import { asText, renderedText } from '@/cards/kit/templates/template';
import { pill, type Pill } from '@/cards/kit/text/pill';
import { defineRow } from '@/cards/rows/row';
import { actionControl } from '@/entities/actions';
import { entityIcon } from '@/entities/icon';
import { friendlyName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { isKnownIcon } from '@/scene/icon';

/** A button's templates may read any of its keys. */
const buttonOptions: Options = {
  followed: '*',
  style: 'styles style state_styles ripple active align_icon tooltip hold_action double_tap_action',
  unsupported: 'image',
};

const upstream: Upstream = {
  project: 'jcwillox/lovelace-paper-buttons-row',
  release: '2.3.1',
  options: {
    followed: 'preset',
    nested: { buttons: buttonOptions, base_config: buttonOptions },
    style: 'styles extra_styles align_icons',
  },
};

const schema = v.object({ buttons: v.array(v.unknown()), base_config: recordField, preset: textField });

/** The card toggles a vacuum too, with services that vacuums no longer have. */
const ACTING = /^(automation|cover|fan|group|input_boolean|light|lock|scene|script|switch)\./;

/** `buttons` is one line of buttons, or a list of lines. */
export const paperButtonsRow = adapt(
  upstream,
  defineRow(schema, ({ buttons, base_config, preset }, context) => {
    const lines = (buttons.every(Array.isArray) ? buttons : [buttons]).map((line: unknown[]) =>
      line
        .map(withEntityKey)
        .filter(isRecord)
        .map((own) => merged(base_config ?? {}, own))
        .map((button) => pillOf(context, withPreset(withDefaults(button), button.preset || preset, context))),
    );
    return (width) =>
      stacked(
        lines.map((line) =>
          wrapped(
            line.map((each) => pill(context.theme, each, width)),
            width,
            { gap: 8, lineGap: 0, align: 0.5 },
          ),
        ),
      );
  }),
);

function withDefaults(button: RawConfig): RawConfig {
  const { entity, layout, state, tap_action: tap } = button;
  const usual = { action: ACTING.test(String(entity)) ? 'toggle' : 'more-info' };
  const ofEntity = entity ? { state: state || { case: 'upper' }, tap_action: tap || usual } : {};
  return { ...button, layout: layout || 'icon|name', ...ofEntity };
}

/** A preset lies even under the defaults. */
function withPreset(button: RawConfig, name: unknown, { dashboard }: RowContext): RawConfig {
  const shelf = v.parse(recordField, v.parse(recordField, dashboard.paper_buttons_row)?.presets);
  const preset = lookUp(shelf, String(name));
  return isRecord(preset) ? merged(followedOptions(buttonOptions, preset), button) : button;
}

/** False hides a part, and a mapping asks for a state or an attribute as the server has it. */
function partText(context: RowContext, button: RawConfig, value: unknown): string | undefined {
  if (value === false) return '';
  if (!isRecord(value)) return renderedText(context, value, { config: button });
  const entity = readEntity(context, String(value.entity || button.entity));
  const raw = value.attribute ? lookUp(entity?.attributes, String(value.attribute)) : entity?.state;
  if (raw == null) return '—';
  return inCase([value.prefix, raw, value.postfix].map(asText).join(''), value.case);
}

function pillOf(context: RowContext, button: RawConfig): Pill {
  const entity = typeof button.entity === 'string' ? readEntity(context, button.entity) : undefined;
  const part = (value: unknown): string | undefined => partText(context, button, value);
  const state = part(button.state);
  const byState = (table: unknown): string | undefined =>
    v.parse(textField, lookUp(v.parse(recordField, table), state?.toLowerCase()));
  const texts = {
    name: part(button.name) ?? (entity && friendlyName(entity)),
    state: byState(button.state_text) || state,
  };
  const parts = [button.layout].flat(2).join('|').split(/[|_]/);
  const ownIcon = button.icon === false ? '' : (byState(button.state_icons) ?? part(button.icon));
  const icon = entity && ownIcon !== '' ? entityIcon(context, entity, ownIcon) : ownIcon;
  const spokenName = texts.name || (entity && friendlyName(entity)) || ownIcon?.replace(/^\w+:/, '');
  return {
    look: 'chip',
    label: parts.flatMap((each) => lookUp(texts, each) || []).join(' · '),
    icon: parts.includes('icon') && isKnownIcon(icon) ? icon : undefined,
    iconColor: entity && badgeColor(context, entity, 'state'),
    control: actionControl(context, knownAction(button.tap_action, entity), entity?.entityId, spokenName),
  };
}

/** The row carries out its actions itself, and knows neither `perform-action` nor `data`. Those open the server. */
function knownAction(action: unknown, entity: EntityState | undefined): unknown {
  if (!isRecord(action)) return undefined;
  const { data, perform_action, ...known } = action;
  const isUnknown = known.action === 'perform-action' || (data && !known.service_data);
  const isIdle = known.action === 'toggle' && entity?.state === 'unavailable';
  return known.action !== 'none' && (isUnknown || isIdle) ? undefined : known;
}
