import type { BadgeKind } from '@/cards/core/badge';
import type { CardContext } from '@/cards/core/card';
import { powerText, roundedText, UNKNOWN } from '@/cards/kit/energy/amounts';
import { sourceColor } from '@/cards/kit/energy/colors';
import { openControl, titled } from '@/cards/kit/energy/define-energy-card';
import { flowRates, presentUse, ratesOf, sumOfAll } from '@/cards/kit/energy/model/rates';
import * as v from '@/libraries/valibot';
import { energySetup, type EnergySetup } from '@/snapshot/resources/energy';

const ICONS = { home: 'home-lightning-bolt', gas: 'fire', water: 'water' };

function rateText(context: CardContext, setup: EnergySetup, type: keyof typeof ICONS): string {
  const { locale } = context;
  if (type === 'home') {
    const watts = presentUse(context, setup);
    return watts === undefined ? UNKNOWN : powerText(locale, watts, 2);
  }
  const { unit, of } = flowRates(context, setup, type);
  const rate = sumOfAll(ratesOf(setup, type).map(({ id }) => of(id)));
  return rate === undefined ? UNKNOWN : roundedText(locale, rate, unit, 1);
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
