import type { CardKind } from '@/cards/core/card';
import { flagField } from '@/cards/core/fields';
import { amountText, precisionOf, shortText, UNKNOWN } from '@/cards/kit/energy/amounts';
import { energyColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, titled } from '@/cards/kit/energy/define-energy-card';
import { circuitDiagram, flowCard } from '@/cards/kit/energy/flow/flow-card';
import { fossilImport, hourlyFlows, unrecordedSuppliers } from '@/cards/kit/energy/model/electricity';
import { isRecorded, metersOf, meterTotal } from '@/cards/kit/energy/model/energy-day';
import { SUPPLIERS, totalFlows } from '@/cards/kit/energy/model/flows';
import { numberOf } from '@/cards/kit/energy/model/rates';
import { mean } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { serverConfig } from '@/snapshot/resources/server';

const schema = v.object({ ...titled.entries, link_dashboard: flagField });
const PIPE_ICONS = { gas: 'fire', water: 'water' };

export const energyDistributionCard: CardKind = defineEnergyCard(schema, (config, context, day) => {
  const { home, theme, locale } = context;
  const { setup } = day;
  const flows = totalFlows(hourlyFlows(day));
  const largest = Math.max(flows.used, ...Object.values(flows.given), ...Object.values(flows.taken));
  const energyText = (kWh: number): string => shortText(locale, kWh, 'kWh', largest);
  const { stations, links } = circuitDiagram(context, {
    flows,
    amountText: energyText,
    present: SUPPLIERS.filter((type) => metersOf(setup, type).length > 0),
    unknown: unrecordedSuppliers(day),
    isMetered: metersOf(setup, 'home').some(({ id }) => day.hours(id).length > 0),
    exports: metersOf(setup, 'grid', true).length > 0,
    batteryLevel:
      context.now < day.range.end
        ? mean(setup.batteryLevels, (entityId) => numberOf(context, entityId))
        : undefined,
  });
  if (stations.home) stations.home.name = home.read(serverConfig)?.locationName ?? stations.home.name;

  for (const type of ['gas', 'water'] as const) {
    if (metersOf(setup, type).length === 0) continue;
    const amount = meterTotal(day, metersOf(setup, type));
    const place = stations.aboveHome ? 'belowHome' : 'aboveHome';
    const color = energyColor(theme, type);
    const [unit, precision] = [day.unit(type), precisionOf(context, metersOf(setup, type))];
    const words =
      precision === undefined ? shortText(locale, amount, unit) : amountText(locale, amount, unit, precision);
    const lines = [{ text: isRecorded(day, metersOf(setup, type)) ? words : UNKNOWN }];
    stations[place] = { name: locale.t(`energy.name.${type}`), icon: PIPE_ICONS[type], color, lines };
    links.push({ from: place, to: 'home', color, amount });
  }

  const fossil = fossilImport(context, day);
  if (fossil !== undefined && isRecorded(day, metersOf(setup, 'grid'))) {
    const amount = flows.given.grid - fossil;
    const color = energyColor(theme, 'non-fossil');
    stations.aboveGrid = {
      name: locale.t('energy.name.lowCarbon'),
      icon: 'leaf',
      color,
      lines: [{ text: energyText(amount) }],
    };
    links.push({ from: 'aboveGrid', to: 'grid', color, amount });
  }
  return flowCard(context, { stations, links }, config.title, config.link_dashboard ? '/energy' : undefined);
});
