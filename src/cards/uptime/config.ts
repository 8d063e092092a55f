import * as v from '@/libraries/valibot';
import {
  entityField,
  flagField,
  listField,
  numberField,
  optional,
  rawField,
  recordField,
  textField,
} from '../fields';

// YAML reads a bare `on` as true.
const states = listField(
  v.union([v.mapped(v.boolean(), (on) => (on ? 'on' : 'off')), v.mapped(v.unknown(), String)]),
);

export const uptimeSchema = v.object({
  entity: entityField,
  attribute: textField,
  name: textField,
  ok: states,
  ko: states,
  none: states,
  icon: textField,
  ko_icon: textField,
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
