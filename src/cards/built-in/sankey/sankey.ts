import type { Card, CardContext, CardKind } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import type { Visual } from '@/cards/kit/cell/gist';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual } from '@/cards/kit/cell/rows';
import { amountText, powerText, roundedText } from '@/cards/kit/energy/amounts';
import { channelsOf } from '@/cards/kit/energy/channels';
import { sourceColor } from '@/cards/kit/energy/colors';
import { defineEnergyCard, openControl, titled } from '@/cards/kit/energy/define-energy-card';
import { namedDevices } from '@/cards/kit/energy/model/devices';
import { hourlyFlows, isUseKnown } from '@/cards/kit/energy/model/electricity';
import { isRecorded, metersOf, total, type EnergyDay } from '@/cards/kit/energy/model/energy-day';
import { totalFlows, type Flows } from '@/cards/kit/energy/model/flows';
import { flowRates, presentFlows, ratesOf, wattsOf } from '@/cards/kit/energy/model/rates';
import type { Stage, Stream } from '@/cards/kit/energy/sankey/draw-sankey';
import { sankeyPanel } from '@/cards/kit/energy/sankey/sankey-panel';
import { graphCard, titleHeader } from '@/cards/kit/series/graph-card';
import { statisticName } from '@/cards/kit/series/statistic-name';
import { sum } from '@/libraries/d3-array';
import type { EnergyDevice } from '@/snapshot/resources/energy';
import { deviceStreams, homeStage, supplyStreams, type DeviceStage } from './streams';

type Piped = 'gas' | 'water';

function sankeyCard(
  context: CardContext,
  title: string | undefined,
  all: Stream[] | undefined,
  words: (value: number) => string,
): Card {
  const streams = all?.filter(({ value }) => value > 0);
  const panel = sankeyPanel(context, streams, words, 300);
  const card = graphCard(context, {
    grid: { columns: 12, rows: 6, min_columns: 6, min_rows: 2 },
    masonrySize: 5,
    header: titleHeader(context, title),
    body: openControl(context, title),
    panels: [panel],
  });
  function forCell(): CellShape {
    const diagram: Visual = { least: { width: 280, height: 200 }, draw: (area) => [panel.draw(area)] };
    const fed = new Set(streams?.map(({ to }) => to));
    const sources = [...new Set(streams?.map(({ from }) => from))].filter((stage) => !fed.has(stage));
    const total = sum(sources, ({ value }) => value);
    const rows = sources.map(({ name, color, value }) => ({
      label: name,
      color,
      detail: words(value),
      share: value / total,
    }));
    return gistShape(context.theme, {
      name: title || context.locale.t('energy.energy'),
      state: rows.length > 0 ? undefined : context.locale.t(streams ? 'energy.nothingFlows' : 'chart.noData'),
      visuals: [...(rows.length > 0 ? [diagram] : []), ...rowsVisual(context, rows)],
      body: openControl(context, title),
    });
  }
  return { ...card, forCell };
}

function dayDevices(context: CardContext, day: EnergyDay, utility: Piped | 'electricity'): DeviceStage[] {
  return namedDevices(context, day.setup.devices[utility]).map((device) => ({
    ...device,
    value: total(day.hours(device.id, utility)),
  }));
}

function presentDevices(
  context: CardContext,
  devices: EnergyDevice[],
  read: (id: string) => number | undefined,
): DeviceStage[] {
  return namedDevices(context, devices, ({ id, rate }) => rate ?? id).map((device) => ({
    ...device,
    value: (device.rate && read(device.rate)) || 0,
  }));
}

function electricStreams(context: CardContext, flows: Flows, devices: DeviceStage[]): Stream[] {
  const home = homeStage(context, Math.max(0, flows.used));
  return [...supplyStreams(context, flows, home), ...deviceStreams(context, home, devices)];
}

function pipedStreams(context: CardContext, sources: Stage[], devices: DeviceStage[]): Stream[] {
  const supplied = sum(sources, ({ value }) => value);
  const home = homeStage(context, supplied || sum(devices, ({ value, parent }) => (parent ? 0 : value)));
  return [
    ...sources.map((from) => ({ from, to: home, value: from.value })),
    ...deviceStreams(context, home, devices),
  ];
}

export const energySankeyCard: CardKind = defineEnergyCard(titled, ({ title }, context, day) => {
  const streams = electricStreams(
    context,
    totalFlows(hourlyFlows(day)),
    dayDevices(context, day, 'electricity'),
  );
  const isKnown = isUseKnown(context, day);
  return sankeyCard(context, title, isKnown ? streams : undefined, (kWh) =>
    amountText(context.locale, kWh, 'kWh'),
  );
});

export const powerSankeyCard: CardKind = defineEnergyCard(titled, ({ title }, context, { setup }) => {
  const devices = presentDevices(context, setup.devices.electricity, (id) => wattsOf(context, id));
  const flows = presentFlows(context, setup);
  const streams = flows && electricStreams(context, flows, devices);
  return sankeyCard(context, title, streams, (watts) => powerText(context.locale, watts));
});

export function volumeSankeyCard(type: Piped): CardKind {
  return defineEnergyCard(titled, ({ title }, context, day) => {
    const unit = day.unit(type);
    const sources = channelsOf(context, day, type).map((channel) => ({
      ...channel,
      value: total(channel.bars),
    }));
    const streams = pipedStreams(context, sources, dayDevices(context, day, type));
    const isKnown = isRecorded(day, metersOf(day.setup, type));
    return sankeyCard(context, title, isKnown ? streams : undefined, (amount) =>
      amountText(context.locale, amount, unit),
    );
  });
}

export function flowSankeyCard(type: Piped): CardKind {
  return defineEnergyCard(titled, ({ title }, context, { setup }) => {
    const { unit, of } = flowRates(context, setup, type);
    const sources = ratesOf(setup, type).map(({ id, name }, at) => ({
      name: statisticName(context, id, name),
      color: sourceColor(context.theme, type, false, at),
      value: of(id) ?? 0,
    }));
    const streams = pipedStreams(context, sources, presentDevices(context, setup.devices[type], of));
    const isKnown = ratesOf(setup, type).every(({ id }) => of(id) !== undefined);
    return sankeyCard(context, title, isKnown ? streams : undefined, (rate) =>
      roundedText(context.locale, rate, unit, 2),
    );
  });
}
