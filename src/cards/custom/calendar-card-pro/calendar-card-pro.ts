import type { Dayjs } from 'dayjs';
import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { numberField, recordField } from '@/cards/core/fields';
import { eventList, isoWeek } from '@/cards/custom/shared/event-list';
import { entityList } from '@/cards/kit/entities/entity-list';
import { firstWeekday } from '@/entities/first-weekday';
import { daysIntoWeek, type Weekday } from '@/i18n/week';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

/** For one calendar, or for all. */
const SHARED = {
  followed: 'compact_events_to_show show_time show_location show_description show_countdown show_time_left',
  choices: { event_type: 'all timed all_day' },
  style: `accent_color split_multiday_events multiday_banners show_countdown_allday countdown_max_days
    countdown_exact_days`,
};

const UPSTREAM: Upstream = {
  project: 'alexpfau/calendar-card-pro',
  release: '7.2.0',
  options: {
    followed: `${SHARED.followed} title days_to_show compact_days_to_show compact_events_complete_days
      show_past_events filter_duplicates hide_when_empty show_end_time time_24h first_day_of_week weather_entity
      tap_action`,
    choices: {
      ...SHARED.choices,
      view: 'list column grid',
      event_order: 'earliest_first',
      skip_first_events: '0',
      show_week_numbers: 'iso simple false',
      show_location_allday: 'true',
      show_description_allday: 'true',
    },
    nested: {
      entities: {
        followed: `${SHARED.followed} entity hidden_by_default`,
        choices: SHARED.choices,
        style: `${SHARED.style} name color label label_type label_icon_color label_image_size text_scale
          location_icon show_in_legend lane belongs_to show_avatar show_weather`,
        // Filters could be there to hide private events.
        unsupported: `blocklist allowlist replace_pattern replace_with year_pattern days_of_week
          allday_expires_at starts_after starts_before visibility private rules`,
      },
      weather: {
        followed: 'entity position',
        nested: {
          date: {
            followed: 'show_conditions show_high_temp show_low_temp',
            style: 'icon_size font_size color uv_index_threshold',
            unsupported: 'show_uv_index',
          },
        },
        style: 'event',
      },
    },
    style: `${SHARED.style} config_version language show_empty_days show_empty_today empty_day_text
      empty_day_color duplicate_accent_color lanes min_lane_width lanes_fallback lane_separator_width
      lane_separator_color day_line title_font_size title_color title_max_lines background_color
      vertical_line_width day_spacing event_gap event_spacing additional_card_spacing height max_height
      card_height card_max_height compact_card_height compact_card_max_height show_current_week_number
      week_number_font_size week_number_color week_number_background_color day_separator_width
      day_separator_color week_separator_width week_separator_color month_separator_width month_separator_color
      month_separator_label month_separator_label_color month_separator_label_font_size today_indicator
      today_indicator_position today_indicator_color today_indicator_size date_vertical_alignment
      weekday_font_size weekday_color day_font_size day_color show_month month_font_size month_color
      weekend_weekday_color weekend_day_color weekend_month_color today_weekday_color today_day_color
      today_month_color today_date_scale today_date_font_weight past_date_scale past_date_font_weight
      past_date_opacity event_background_opacity past_event_opacity show_progress_bar progress_bar_color
      progress_bar_height progress_bar_width show_now_indicator now_color event_icon_vertical_alignment
      event_font_size event_color show_labels time_position show_single_allday_time show_multiday_allday_time
      allday_badge allday_badge_style allday_badge_color time_two_digit_hours time_font_size time_color
      time_icon_size time_max_lines remove_location_country location_font_size location_color
      location_icon_size location_max_lines scroll_long_titles description_max_lines description_font_size
      description_color description_icon_size open_links allow_event_edit allow_event_delete minute_step
      hover_highlight press_animation toolbar overlay month identities refresh_interval refresh_on_navigate
      day_tap_action event_tap_action hold_action event_hold_action`,
    unsupported: 'start_date secondary_calendar show_duration todo_lists profiles list column time_grid',
  },
};

const calendarsField = entityList(v.anyRecord);

const eventOptions = (options: RawConfig): RawConfig => ({
  limit: options.compact_events_to_show,
  kind: options.event_type,
  showsTime: options.show_time,
  showsLocation: options.show_location,
  showsDescription: options.show_description,
  showsTimeToStart: options.show_countdown === 'once_per_day' || options.show_countdown,
  showsTimeToEnd: options.show_time_left,
});

/** Counts from the week of 1 January, also in the last days of December. */
function simpleWeek(day: Dayjs, weekStart: Weekday): number {
  const newYear = day.startOf('year');
  return Math.floor((day.diff(newYear, 'day') + daysIntoWeek(newYear, weekStart)) / 7) + 1;
}

/** In its compact form, in which it starts. The weather stands beside the date, wherever the card has it. */
export const calendarCardPro = adapt(UPSTREAM, (config, context: CardContext) => {
  const weather = v.parse(recordField, config.weather) ?? {};
  const {
    show_conditions = true,
    show_high_temp = true,
    show_low_temp,
  } = v.parse(recordField, weather.date) ?? {};
  const weekStart = (): Weekday =>
    lookUp({ sunday: 'sun', monday: 'mon' } as const, String(config.first_day_of_week)) ??
    firstWeekday(context) ??
    context.locale.firstWeekday;
  const weeks = {
    iso: isoWeek,
    simple: (day: Dayjs) => simpleWeek(day, weekStart()),
  };
  return eventList(context, {
    ...eventOptions({ show_location: true, ...config }),
    calendars: v
      .parse(calendarsField, config.entities)
      ?.map((each) => ({ ...eventOptions(each), entity: each.entity, isHidden: each.hidden_by_default })),
    title: config.title,
    days: Math.min(
      v.parse(numberField, config.days_to_show) ?? 3,
      v.parse(numberField, config.compact_days_to_show) ?? Infinity,
    ),
    hidesPast: !config.show_past_events,
    hidesDoubles: Boolean(config.filter_duplicates),
    hidesWhenEmpty: config.hide_when_empty,
    finishesDay: config.compact_events_complete_days,
    showsEnd: config.show_end_time,
    hour12: typeof config.time_24h === 'boolean' ? !config.time_24h : undefined,
    weekOf: lookUp(weeks, String(config.show_week_numbers)),
    weather: weather.position !== 'none' && {
      entity: weather.entity ?? config.weather_entity,
      showsCondition: show_conditions,
      showsHigh: show_high_temp,
      showsLow: show_low_temp,
    },
    tap_action: config.tap_action,
  });
});
