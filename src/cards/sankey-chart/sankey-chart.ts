import { actionControl } from '@/entities/actions';
import { lookUp } from '@/entities/lookup';
import { quantity } from '@/entities/quantity';
import { formatNumber } from '@/i18n/format';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { holdsScript } from '../decluttering/scripted';
import { sankeyPanel } from '../energy/sankey/sankey-panel';
import {
  energySankeyCard,
  flowSankeyCard,
  powerSankeyCard,
  volumeSankeyCard,
} from '../energy/sankey/sankeys';
import { numberField, recordField, textField } from '../fields';
import { LeftToServer } from '../placeholder/left-to-server';
import { graphCard, titleHeader } from '../series/graph-card';
import { graphFields, graphOf } from './graph';
import { PREFIXES, streamsOf } from './streams';

const schema = v.object({
  ...graphFields,
  title: textField,
  unit_prefix: textField,
  round: numberField,
  height: numberField,
  min_state: numberField,
});

/** With these the amounts are not the entities' present states. */
const OTHER_AMOUNTS = ['energy_date_selection', 'time_period_from', 'convert_units_to'];

/** sankey-chart. Its `autoconfig` draws the energy settings, as the built-in sankeys do. */
export const sankeyChartCard: CardKind = (config, context) => {
  const others = OTHER_AMOUNTS.slice(config.autoconfig ? 1 : 0);
  const reconciles = holdsScript(config, (value, key) => !!value && /^(children|parents)_sum$/.test(key));
  if (reconciles || others.some((key) => config[key])) throw new LeftToServer();
  if (!config.autoconfig) return presentSankey(config, context);
  const mode = v.parse(textField, v.parse(recordField, config.autoconfig)?.mode);
  const kinds = {
    power: powerSankeyCard,
    water: volumeSankeyCard('water'),
    water_flow: flowSankeyCard('water'),
  };
  return (lookUp(kinds, mode) ?? energySankeyCard)({ title: config.title }, context);
};

const presentSankey: CardKind = defineCard(schema, (config, context) => {
  const { locale } = context;
  const { streams: all, unit } = streamsOf(context, graphOf(config));
  const streams = all.filter(({ from, to }) => Math.min(from.value, to.value) >= (config.min_state ?? 0));
  function amountText(value: number): string {
    const byAmount = value >= 1e6 ? 'M' : value >= 1e3 ? 'k' : '';
    const prefix = config.unit_prefix === 'auto' ? byAmount : (config.unit_prefix ?? '');
    const scaled = value / (lookUp(PREFIXES, prefix) ?? 1);
    // A small amount keeps a digit, as on the server.
    const digits =
      scaled < 1
        ? { maximumSignificantDigits: 2 }
        : { maximumFractionDigits: clamp(config.round ?? 0, 0, 6) };
    return quantity(locale, formatNumber(locale, scaled, digits), `${prefix}${unit}`).text;
  }
  return graphCard(context, {
    masonrySize: 4,
    header: titleHeader(context, config.title),
    body: actionControl(context, undefined, undefined, config.title),
    panels: [sankeyPanel(context, streams, amountText, clamp(config.height ?? 200, 120, 360))],
  });
});
