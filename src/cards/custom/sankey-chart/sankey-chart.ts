import {
  energySankeyCard,
  flowSankeyCard,
  powerSankeyCard,
  volumeSankeyCard,
} from '@/cards/built-in/sankey/sankey';
import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { flagField, numberField, recordField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { sankeyPanel } from '@/cards/kit/energy/sankey/sankey-panel';
import { graphCard, titleHeader } from '@/cards/kit/series/graph-card';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { actionControl } from '@/entities/actions';
import { quantity } from '@/entities/quantity';
import { formatNumber } from '@/i18n/format';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { graphFields, graphOf } from './graph';
import { SANKEY_CHART } from './options';
import { PREFIXES, sensorOf, streamsOf } from './streams';

const schema = v.object({
  ...graphFields,
  title: textField,
  unit_prefix: textField,
  round: numberField,
  height: numberField,
  min_state: numberField,
  show_names: flagField,
  show_states: flagField,
  show_units: flagField,
  ignore_missing_entities: flagField,
});

/** sankey-chart. Its `autoconfig` draws the energy settings, as the built-in sankeys do. */
export const sankeyChartCard = adapt(SANKEY_CHART, (config, context: CardContext) => {
  // The amounts are then those of a period, and not the entities' present states.
  if (config.energy_date_selection && !config.autoconfig) throw new LeftToServer();
  if (!config.autoconfig) return presentSankey(config, context);
  const mode = v.parse(textField, v.parse(recordField, config.autoconfig)?.mode);
  const kinds = {
    power: powerSankeyCard,
    water: volumeSankeyCard('water'),
    water_flow: flowSankeyCard('water'),
  };
  return (lookUp(kinds, mode) ?? energySankeyCard)({ title: config.title }, context);
});

const presentSankey: CardKind = defineCard(schema, (config, context) => {
  const { locale } = context;
  const graph = graphOf(config);
  const missing = graph.nodes.map(sensorOf).find((id) => id && !context.home.state(id));
  const { streams: all, unit } = streamsOf(context, graph);
  if (missing && !config.ignore_missing_entities) return missingEntityCard(context, missing);
  const streams = all?.filter(({ from, to }) => Math.min(from.value, to.value) >= (config.min_state ?? 0));
  // The card tells names under the mouse, so they are shown unless they are refused.
  if (config.show_names === false) for (const { from, to } of streams ?? []) from.name = to.name = '';
  function amountText(value: number): string {
    if (config.show_states === false) return '';
    const byAmount = ['m', '', 'k', 'M', 'G', 'T'][clamp(Math.floor(Math.log10(value) / 3) + 1, 0, 5)] ?? '';
    const prefix = !unit ? '' : config.unit_prefix === 'auto' ? byAmount : (config.unit_prefix ?? '');
    const scaled = value / (lookUp(PREFIXES, prefix) ?? 1);
    // A small amount keeps its first digit.
    const digits = clamp(Math.max(config.round ?? 0, Math.ceil(-Math.log10(2 * scaled))), 0, 10);
    const words = formatNumber(locale, scaled, { maximumFractionDigits: digits });
    return quantity(locale, words, config.show_units === false ? undefined : prefix + unit).text;
  }
  return graphCard(context, {
    masonrySize: 4,
    header: titleHeader(context, config.title),
    body: actionControl(context, undefined, undefined, config.title),
    panels: [sankeyPanel(context, streams, amountText, clamp(config.height ?? 200, 120, 360))],
  });
});
