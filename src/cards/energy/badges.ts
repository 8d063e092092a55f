import { sum } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { energySetup, type EnergySetup } from '@/snapshot/resources/energy';
import type { BadgeKind } from '../badges/badge';
import type { CardContext } from '../card';
import { powerText, roundedText } from './amounts';
import { sourceColor } from './colors';
import { openControl, titled } from './define-energy-card';
import { flowRates, presentFlows, ratesOf } from './model/rates';

const ICONS = { home: 'home-lightning-bolt', gas: 'fire', water: 'water' };

function rateText(context: CardContext, setup: EnergySetup, type: keyof typeof ICONS): string {
  if (type === 'home') return powerText(context.locale, Math.max(0, presentFlows(context, setup).used), 2);
  const { unit, of } = flowRates(context, setup, type);
  return roundedText(
    context.locale,
    sum(ratesOf(setup, type), ({ id }) => of(id)),
    unit,
    1,
  );
}

/** What the whole home draws at present: power, gas or water. */
export function rateBadge(type: keyof typeof ICONS): BadgeKind {
  return (config, context) => {
    const setup = context.home.read(energySetup);
    if (!setup) return [];
    const label = v.parse(titled, config).title || context.locale.t(`energy.rate.${type}`);
    const content = rateText(context, setup, type);
    const control = openControl(context, `${label}, ${content}`);
    return [{ icon: ICONS[type], color: sourceColor(context.theme, type), label, content, control }];
  };
}
