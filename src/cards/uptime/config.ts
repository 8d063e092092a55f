import * as z from '@/libraries/zod';
import { entityField, flagField, listField, numberField, optional, rawField, textField } from '../fields';

// YAML reads a bare `on` as true.
const states = listField(z.union([z.mapped(z.boolean(), (on) => (on ? 'on' : 'off')), z.coerce.string()]));

export const uptimeSchema = z.object({
  entity: entityField,
  attribute: textField,
  name: textField,
  ok: states,
  ko: states,
  none: states,
  icon: textField,
  ko_icon: textField,
  hours_to_show: numberField,
  duration: optional(z.object({ quantity: numberField, unit: textField })),
  severity: numberField,
  title_template: textField,
  status_template: textField,
  average_template: textField,
  icon_adaptive_color: flagField,
  tap_action: rawField,
  alias: optional(z.object({ ok: textField, ko: textField })),
  color: optional(z.object({ ok: rawField, ko: rawField, half: rawField, none: rawField })),
  color_thresholds: listField(z.object({ value: z.number(), color: rawField })),
  bar: optional(
    z.object({ height: numberField, amount: numberField, round: optional(z.number().check(z.gte(0))) }),
  ),
  show: optional(z.record(z.string(), z.unknown())),
});

export type UptimeConfig = z.output<typeof uptimeSchema>;
