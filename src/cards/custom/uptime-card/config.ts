import type { Upstream } from '@/cards/core/declared-options';
import {
  entityField,
  flagField,
  listField,
  numberField,
  optional,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import * as v from '@/libraries/valibot';

export const UPTIME: Upstream = {
  project: 'dylandoamaral/uptime-card',
  release: '0.16.0',
  options: {
    followed: `entity attribute ok ko none icon ko_icon none_icon hours_to_show severity title_template
      status_template average_template icon_adaptive_color tap_action alias color color_thresholds bar show`,
    nested: { duration: { followed: 'quantity', choices: { unit: 'minute hour day week month year' } } },
    style: `title_adaptive_color status_adaptive_color tooltip_adaptive_color tooltip alignment blink init clip
      update_interval card_mod`,
  },
};

// YAML reads a bare `on` as true.
const states = listField(
  v.union([v.mapped(v.boolean(), (on) => (on ? 'on' : 'off')), v.mapped(v.unknown(), String)]),
);

export const uptimeSchema = v.object({
  entity: entityField,
  attribute: textField,
  ok: states,
  ko: states,
  none: states,
  icon: textField,
  ko_icon: textField,
  none_icon: textField,
  hours_to_show: numberField,
  duration: optional(v.object({ quantity: numberField, unit: textField })),
  severity: numberField,
  title_template: textField,
  status_template: textField,
  average_template: textField,
  icon_adaptive_color: flagField,
  tap_action: rawField,
  alias: optional(v.object({ ok: textField, ko: textField })),
  color: optional(v.object({ ok: rawField, ko: rawField, half: rawField, none: rawField })),
  color_thresholds: listField(v.object({ value: v.number(), color: rawField })),
  bar: optional(
    v.object({
      height: numberField,
      amount: numberField,
      round: optional(v.pipe(v.number(), v.minValue(0))),
    }),
  ),
  show: recordField,
});

export type UptimeConfig = v.InferOutput<typeof uptimeSchema>;
