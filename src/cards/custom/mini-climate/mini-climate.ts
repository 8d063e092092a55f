import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, followedOptions, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { earlyAction } from '@/cards/custom/shared/early-action';
import { recordOf, recordsOf, thermostatTile } from '@/cards/custom/shared/thermostat-tile';

/** Where the card takes a flag it takes a function too. */
const FLAG = 'true false';
const SOURCE: Options = { followed: 'entity attribute', unsupported: 'mapper' };
const MODE: Options = {
  choices: { hide: FLAG },
  style: 'icon style active order location',
  unsupported: 'source state disabled change_action',
};

const MINI: Upstream = {
  project: 'artem-sedykh/mini-climate-card',
  release: '3.4.0',
  options: {
    followed: 'entity name icon tap_action indicators buttons',
    choices: { hide_current_temperature: FLAG },
    nested: {
      temperature: {
        followed: 'unit round fixed',
        nested: { source: SOURCE },
        unsupported: 'tap_action',
      },
      target_temperature: {
        followed: 'unit min max step',
        style: 'icons',
        unsupported: 'source change_action tap_action',
      },
      hvac_mode: MODE,
      fan_mode: MODE,
      toggle: { followed: 'default', style: 'icon hide' },
      secondary_info: {
        choices: { type: 'fan-mode fan-mode-dropdown hvac-mode hvac-action' },
        style: 'icon hide source',
      },
    },
    style: 'group scale swap_temperatures hide_icon',
  },
};

const INDICATOR: Options = {
  followed: 'unit round fixed',
  choices: { hide: FLAG },
  nested: { source: SOURCE },
};

function readingFrom({ source, unit, round, fixed }: RawConfig): RawConfig {
  if (isRecord(unit) || String(unit).includes('=>')) throw new LeftToServer();
  return { ...recordOf(source), unit, decimals: fixed ?? round };
}

/** Its `buttons` run JavaScript. They stay folded away, and a card that shows them at once is not drawn. */
export const miniClimateCard = adapt(MINI, (config, context: CardContext) => {
  const buttons = recordsOf(Object.values(recordOf(config.buttons)));
  if (buttons.some(({ location }) => location === 'main' || recordOf(config.toggle).default))
    throw new LeftToServer();
  const target = recordOf(config.target_temperature);
  const measured = recordOf(config.temperature);
  const indicators = recordsOf(Object.values(recordOf(config.indicators)))
    .map((each) => followedOptions(INDICATOR, each))
    .filter(({ hide }) => !hide);
  return thermostatTile(
    {
      ...config,
      tap_action: earlyAction(config.tap_action),
      hide: { temperature: config.hide_current_temperature },
      measured: readingFrom({ unit: target.unit, ...measured }),
      step_size: target.step ?? context.home.state(String(config.entity))?.attributes.target_temp_step ?? 1,
      limits: target,
      control: { hvac: !recordOf(config.hvac_mode).hide, fan: !recordOf(config.fan_mode).hide },
      sensors: indicators.map(readingFrom),
    },
    context,
  );
});
