import { lookUp } from '@/look-up';

/** Some domains publish no icons, and the others' are not there before the first refresh. */
const DOMAINS_BY_ICON: Record<string, string[]> = {
  account: ['person'],
  'air-filter': ['air_quality'],
  'air-humidifier': ['humidifier'],
  alert: ['alert'],
  bullhorn: ['siren'],
  'button-pointer': ['button', 'input_button'],
  calendar: ['calendar', 'date'],
  'calendar-clock': ['datetime', 'input_datetime', 'schedule'],
  cast: ['media_player'],
  'chat-sleep': ['wake_word'],
  'clipboard-list': ['todo'],
  clock: ['time'],
  cog: ['configurator'],
  'comment-alert': ['notify'],
  counter: ['counter'],
  eye: ['sensor'],
  fan: ['fan'],
  flower: ['plant'],
  'form-textbox': ['input_text', 'text'],
  'format-list-bulleted': ['input_select', 'select'],
  'forum-outline': ['conversation'],
  'google-circles-communities': ['group'],
  image: ['image'],
  'image-filter-frames': ['image_processing'],
  'led-on': ['infrared'],
  lightbulb: ['light'],
  lock: ['lock'],
  'map-marker-radius': ['zone'],
  'microphone-message': ['stt'],
  palette: ['scene'],
  'pipe-valve': ['valve'],
  'radiobox-blank': ['binary_sensor'],
  'ray-vertex': ['input_number', 'number'],
  remote: ['remote'],
  robot: ['automation'],
  'robot-mower': ['lawn_mower'],
  'robot-vacuum': ['vacuum'],
  'script-text': ['script'],
  shield: ['alarm_control_panel'],
  'speaker-message': ['tts'],
  'star-four-points': ['ai_task'],
  thermostat: ['climate'],
  'timer-outline': ['timer'],
  'toggle-switch': ['input_boolean'],
  'toggle-switch-variant': ['switch'],
  video: ['camera'],
  'video-input-antenna': ['radio_frequency'],
  'water-boiler': ['water_heater'],
  'weather-partly-cloudy': ['weather'],
  'window-open': ['cover'],
};

const ICON_BY_DOMAIN = Object.fromEntries(
  Object.entries(DOMAINS_BY_ICON).flatMap(([icon, domains]) => domains.map((domain) => [domain, icon])),
);

export function fallbackIcon(domain: string): string {
  return `mdi:${lookUp(ICON_BY_DOMAIN, domain) ?? 'bookmark'}`;
}
