import { historyGraphCard } from '@/cards/built-in/history-graph/history-graph';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { isRecord, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { holdsScript } from '@/cards/kit/templates/holds-script';
import { isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';

/** The card hands any further key to Plotly. Of those, the ones that bring or change data are named. */
const TRACE: Options = {
  followed: 'entity name',
  choices: { type: 'scatter scattergl', visible: 'true' },
  style: `mode line marker fill fillcolor opacity yaxis showlegend legendgroup hovertemplate show_value
    show_extrema extend_to_present on_click on_legend_click on_legend_dblclick`,
  unsupported: `attribute statistic period unit_of_measurement filters lambda internal offset time_offset x y z r
    theta values labels text texttemplate stackgroup groupnorm transforms`,
};

const UPSTREAM: Upstream = {
  project: 'dbuezas/lovelace-plotly-graph-card',
  release: '4.0.2',
  options: {
    followed: 'title hours_to_show min_y_axis max_y_axis fit_y_data logarithmic_scale',
    nested: {
      entities: TRACE,
      defaults: { nested: { entity: TRACE }, style: 'xaxes yaxes' },
      layout: { followed: 'title showlegend', unsupported: 'annotations shapes' },
    },
    style: `config color_scheme ha_theme align_zero refresh_interval significant_changes_only minimal_response
      extended_touch_support disable_pinch_to_zoom autorange_after_scroll on_dblclick`,
    unsupported: 'time_offset offset visible_range preset raw_plotly_config time_zone',
  },
};

/** A template's trace for which the card gave no entity. It plots nothing. */
const UNFILLED = /^\[\[\w+\]\]$/;
const HOURS: Record<string, number> = { m: 1 / 60, '': 1, h: 1, d: 24, w: 168 };

/** A history graph, where the card only plots histories. Its filters and functions are JavaScript. */
export const plotlyCard = adapt(UPSTREAM, (config, context: CardContext) => {
  const traces = [config.entities]
    .flat()
    .filter((trace) => !(isRecord(trace) && UNFILLED.test(v.parse(textField, trace.entity) ?? '')));
  const [, amount, unit = ''] =
    /^([\d.]+)([mhdw]?)$/.exec(v.parse(textField, config.hours_to_show) ?? '1') ?? [];
  const isPlain = traces.every((trace) => isEntityId(isRecord(trace) ? trace.entity : trace));
  if (
    !amount ||
    !isPlain ||
    holdsScript(config, (value) => /^\$(fn|ex)/.test(v.parse(textField, value) ?? ''))
  )
    throw new LeftToServer();
  const { title, showlegend } = isRecord(config.layout) ? config.layout : {};
  const graph = {
    title: config.title ?? (isRecord(title) ? title.text : title),
    entities: traces,
    hours_to_show: Number(amount) * (HOURS[unit] ?? 1),
    show_names: showlegend,
  };
  return historyGraphCard({ ...config, ...graph }, context);
});
