import type { Card, CardContext, CardKind } from '@/cards/core/card';
import { gaugeLayout, type Gauge } from '@/cards/kit/dials/gauge';
import { amountText, roundedText, UNKNOWN } from '@/cards/kit/energy/amounts';
import { sourceColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, openControl, titled } from '@/cards/kit/energy/define-energy-card';
import { fossilImport, hourlyFlows, isUseKnown } from '@/cards/kit/energy/model/electricity';
import { isRecorded, metersOf, meterTotal } from '@/cards/kit/energy/model/energy-day';
import { solarShareUsed, totalFlows } from '@/cards/kit/energy/model/flows';
import { namedColor } from '@/entities/color';
import type { Color } from '@/scene/nodes';

function gaugeCard(context: CardContext, name: string, gauge: Gauge): Card {
  const control = openControl(context, `${name}, ${gauge.valueText}`);
  return gaugeLayout(context.theme, { ...gauge, name, control });
}

/** Red under `bad` per cent, yellow under `poor`, and green over 75. */
function shareGauge(
  context: CardContext,
  name: string,
  share: number | undefined,
  { bad, poor } = { bad: -Infinity, poor: 50 },
): Card {
  const { theme, locale } = context;
  function colorOf(percent: number): Color {
    if (percent < poor) return percent < bad ? theme.error : theme.warning;
    return percent > 75 ? theme.success : (namedColor(theme, 'var(--info-color)') ?? theme.primary);
  }
  const value = share === undefined ? undefined : share * 100;
  const valueText = value === undefined ? UNKNOWN : roundedText(locale, value, '%', 0);
  return gaugeCard(context, name, { min: 0, max: 100, value, valueText, color: colorOf(value ?? 0) });
}

export const gridNeutralityCard: CardKind = defineEnergyCard(titled, (_, context, day) => {
  const { theme, locale } = context;
  const imports = metersOf(day.setup, 'grid', false);
  if (imports.length === 0) return null;
  const [bought, sold] = [meterTotal(day, imports), meterTotal(day, metersOf(day.setup, 'grid', true))];
  const isKnown = isRecorded(day, metersOf(day.setup, 'grid'));
  return gaugeCard(context, locale.t(!isKnown || bought > sold ? 'energy.netImport' : 'energy.netExport'), {
    min: -1,
    max: 1,
    value: isKnown ? (bought - sold) / Math.max(bought, sold) || 0 : undefined,
    valueText: isKnown ? amountText(locale, Math.abs(bought - sold), 'kWh') : UNKNOWN,
    color: sourceColor(theme, 'grid', true),
    needle: [{ from: 0, color: sourceColor(theme, 'grid') }],
  });
});

export const solarConsumedCard: CardKind = defineEnergyCard(titled, (_, context, day) => {
  if (metersOf(day.setup, 'solar').length === 0) return null;
  const knowsExport = metersOf(day.setup, 'grid', true).length > 0;
  const hasBattery = metersOf(day.setup, 'battery').length > 0;
  const share =
    knowsExport && isRecorded(day, metersOf(day.setup, 'grid'))
      ? solarShareUsed(hourlyFlows(day), hasBattery)
      : undefined;
  return shareGauge(context, context.locale.t('energy.solarConsumed'), share);
});

export const selfSufficiencyCard: CardKind = defineEnergyCard(titled, (_, context, day) => {
  const { given, used } = totalFlows(hourlyFlows(day));
  const share = used > 0 && isUseKnown(context, day) ? Math.max(0, 1 - given.grid / used) : undefined;
  return shareGauge(context, context.locale.t('energy.selfSufficiency'), share);
});

export const carbonConsumedCard: CardKind = defineEnergyCard(titled, (_, context, day) => {
  const { given, taken } = totalFlows(hourlyFlows(day));
  const fossil = fossilImport(context, day);
  if (fossil === undefined) return null;
  const consumed = given.grid + Math.max(0, given.solar - taken.grid);
  const share = consumed > 0 && isUseKnown(context, day) ? 1 - fossil / consumed : undefined;
  return shareGauge(context, context.locale.t('energy.lowCarbonConsumed'), share, { bad: 10, poor: 30 });
});
