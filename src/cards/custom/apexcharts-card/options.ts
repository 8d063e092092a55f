import type { Options, Upstream } from '@/cards/core/declared-options';
import { GROUP_FUNCTIONS } from './config';

const FILLS = 'null last zero';
const MOMENTS = 'true false raw before_now after_now';
const UNITS = 'minute hour day week isoWeek month year';

const actions: Options = { followed: 'tap_action', style: 'hold_action double_tap_action' };

const series: Options = {
  followed: `entity attribute name color opacity fade stroke_width stroke_dash stack_group unit invert offset
    time_delta float_precision min max color_threshold state_map yaxis_id transform data_generator`,
  choices: {
    type: 'line column area',
    curve: 'smooth monotoneCubic straight stepline',
    extend_to: 'false end now',
    fill_raw: FILLS,
  },
  nested: {
    header_actions: actions,
    group_by: {
      followed: 'duration start_with_last',
      choices: { func: GROUP_FUNCTIONS.join(' '), fill: FILLS, align: 'start middle end' },
    },
    statistics: {
      choices: {
        type: 'mean min max sum state change',
        period: '5minute hour day week month year',
        align: 'start middle end',
      },
    },
    show: {
      followed: `in_chart in_legend name_in_header null_in_header zero_in_header header_color_threshold
        hidden_by_default offset_in_name`,
      choices: {
        in_header: MOMENTS,
        legend_value: MOMENTS,
        unit: 'true false before_value',
        datalabels: 'true false',
        extremas: 'true false time min max min+time max+time',
        as_duration: 'millisecond second minute hour day week month year',
      },
      style: 'in_tooltip tooltip_compare highlight_on_hover header_stats_color',
      unsupported: 'header_stats chart_stats header_compare in_brush',
    },
  },
  style: 'id z_index',
  unsupported: 'compare range',
};

const axisLabels: Options = { followed: 'show', style: 'style offsetX offsetY', unsupported: 'formatter' };

/** An axis in the words of ApexCharts, the library that the card draws with. */
const libraryAxis: Options = {
  followed: 'show opposite min max logarithmic title',
  nested: { labels: axisLabels },
  style:
    'tickAmount stepSize forceNiceScale decimalsInFloat axisBorder axisTicks crosshairs tooltip floating',
  unsupported: 'reversed seriesName',
};

const library: Options = {
  followed: 'colors title stroke fill markers',
  nested: {
    chart: {
      followed: 'height stacked sparkline',
      choices: { type: 'line area bar scatter pie donut radialBar', stackType: 'normal' },
      style: 'width toolbar zoom animations background foreColor fontFamily dropShadow offsetX offsetY',
    },
    legend: {
      followed: 'show showForSingleSeries',
      style: 'position horizontalAlign floating fontSize markers itemMargin offsetX offsetY',
      unsupported: 'formatter customLegendItems',
    },
    dataLabels: {
      followed: 'enabled enabledOnSeries',
      style: 'style background dropShadow offsetX offsetY',
      unsupported: 'formatter',
    },
    annotations: { followed: 'yaxis', unsupported: 'xaxis points texts' },
    plotOptions: { nested: { bar: { unsupported: 'horizontal' } } },
    xaxis: {
      style: 'type labels axisBorder axisTicks tickAmount tooltip',
      unsupported: 'min max range categories',
    },
    yaxis: libraryAxis,
  },
  style: 'grid tooltip theme states responsive noData',
  unsupported: 'series labels',
};

export const APEXCHARTS: Upstream = {
  project: 'RomRider/apexcharts-card',
  release: '3.2.0',
  options: {
    // The options of series are judged once templates and `all_series_config` are worked in.
    followed: 'config_templates all_series_config color_list graph_span hours_12 locale stacked layout now',
    choices: { chart_type: 'line scatter pie donut radialBar' },
    nested: {
      series,
      entities: series,
      apex_config: library,
      span: { followed: 'offset', choices: { start: UNITS, end: UNITS } },
      header: {
        followed: 'show title show_states colorize_states show_dots standard_format disable_actions',
        nested: { title_actions: actions },
        style: 'icon floating states_align position size mode',
      },
      yaxis: { followed: 'id show opposite min max align_to decimals', nested: { apex_config: libraryAxis } },
      sync: { style: 'group tooltip', unsupported: 'follow' },
    },
    style: `show update_interval update_delay cache downsample zoom brush modern_tooltip section_mode chart_id
      variables experimental style card_mod uix`,
    unsupported: 'range_selector energy_date_selection',
  },
};
