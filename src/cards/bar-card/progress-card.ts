import { namedColor, tileColor } from '@/entities/color';
import { stateContent } from '@/entities/state-content';
import { domainOf } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import { rect } from '@/scene/shapes';
import { controlTile } from '../adapters/control-tile';
import { defineCard, type CardKind } from '../card';
import { subjectCard } from '../controls/subject-card';
import { entityField, numberField, rawField, textField } from '../fields';
import { renderedText } from '../parts/template';
import { LeftToServer, orPlaceholder } from '../placeholder/left-to-server';
import { barOf, barSchema } from './bar';
import { meter } from './meter';

const schema = z.object({
  entity: entityField,
  attribute: textField,
  name: rawField,
  icon: textField,
  unit: textField,
  decimal: numberField,
  min_value: rawField,
  max_value: rawField,
  color: rawField,
  bar_color: rawField,
  custom_info: rawField,
  tap_action: rawField,
  icon_tap_action: rawField,
});

/** What the bar shows where the state is no number, with its greatest value. */
const MEASURES: Record<string, [attribute: string, max: number] | undefined> = {
  cover: ['current_position', 100],
  valve: ['current_position', 100],
  fan: ['percentage', 100],
  light: ['brightness', 255],
};
const BAR = { left: 56, right: 12, height: 6, room: 16 };

/** entity-progress-card: a tile with a thin bar under its text. */
export const progressCard: CardKind = orPlaceholder(
  defineCard(schema, (config, context) =>
    subjectCard(context, config, { grid: { columns: 6, min_columns: 6 } }, (subject) => {
      const domain = domainOf(config.entity);
      if (domain === 'timer') throw new LeftToServer();
      const [attribute, max] = config.attribute ? [config.attribute] : (MEASURES[domain] ?? []);
      const range = { min: config.min_value, max: config.max_value ?? max };
      const bar = barOf(
        context,
        barSchema.parse({ ...config, ...range, attribute, unit_of_measurement: config.unit }),
      );
      const color = namedColor(context.theme, config.color) ?? tileColor(context, subject.entity);
      const value = config.attribute || !attribute ? bar?.value : stateContent(context, subject.entity);
      const secondary = [renderedText(context, config.custom_info), value].filter(Boolean).join(' · ');
      const tile = controlTile(context, subject, {
        icon: config.icon,
        color,
        secondary,
        actions: config,
        controls: [],
      });
      const fill = {
        share: bar?.share ?? 0,
        color: namedColor(context.theme, config.bar_color) ?? color,
        radius: 3,
      };
      return {
        height: (width) => tile.height(width) + BAR.room,
        draw(size) {
          const top = Math.min(size.height / 2 + 22, size.height - BAR.height - 2);
          const track = rect(BAR.left, top, size.width - BAR.left - BAR.right, BAR.height);
          return [...tile.draw(size), ...(track.width > 0 ? [meter(track, fill)] : [])];
        },
      };
    }),
  ),
);
