import { namedColor, tileColor } from '@/entities/color';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { rect } from '@/scene/shapes';
import { controlTile } from '../adapters/control-tile';
import { defineCard, type CardKind } from '../card';
import { subjectCard } from '../controls/subject-card';
import { entityField, rawField, textField } from '../fields';
import { renderedText } from '../parts/template';
import { LeftToServer } from '../placeholder/left-to-server';
import { meter } from './meter';
import { progressOf, progressSchema } from './progress';

const schema = v.object({
  ...progressSchema.entries,
  entity: entityField,
  name: rawField,
  icon: textField,
  center_zero: rawField,
  bar_stack: rawField,
  bar_scale: textField,
  color: rawField,
  bar_color: rawField,
  custom_info: rawField,
  tap_action: rawField,
  icon_tap_action: rawField,
});

/** Unlike a tile's icon, it runs no script or scene, and moves no valve. */
const ICON_ACTS = /^(automation|fan|group|humidifier|input_boolean|light|switch)\./;
const BAR = { left: 56, right: 12, height: 6, room: 16 };

/** entity-progress-card: a tile with a thin bar under its text. */
export const progressCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, { grid: { columns: 6, min_columns: 6 } }, (subject) => {
    const isOwnScale = config.center_zero || config.bar_stack || config.bar_scale === 'log';
    if (isOwnScale || domainOf(config.entity) === 'timer') throw new LeftToServer();
    const { share, text } = progressOf(context, subject.entity, config);
    const color = namedColor(context.theme, config.color) ?? tileColor(context, subject.entity);
    const secondary = [renderedText(context, config.custom_info), text].filter(Boolean).join(' · ');
    const usual = ICON_ACTS.test(config.entity) ? undefined : { action: 'none' };
    const tile = controlTile(context, subject, {
      icon: config.icon,
      color,
      secondary,
      actions: { ...config, icon_tap_action: config.icon_tap_action ?? usual },
      controls: [],
    });
    const fill = {
      share,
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
);
