import { defineCard, type CardKind } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { entityField, listField, rawField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { controlTile } from '@/cards/custom/shared/control-tile';
import { meter } from '@/cards/custom/shared/meter';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { renderedText } from '@/cards/kit/templates/template';
import { namedColor, tileColor } from '@/entities/color';
import { stateContent } from '@/entities/state-content';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { rect } from '@/scene/shapes';
import { progressOf, progressSchema } from './progress';

const UPSTREAM: Upstream = {
  project: 'francois-le-ko4la/lovelace-entity-progress-card',
  release: '1.6.5',
  options: {
    followed: `entity attribute name name_info custom_info state_content icon color bar_color theme decimal unit
      disable_unit min_value max_value max_value_attribute reverse tap_action icon_tap_action hold_action
      double_tap_action icon_hold_action icon_double_tap_action`,
    choices: {
      hide: 'value unit secondary_info info name_info state_content progress_bar shape',
      bar_scale: 'linear',
      unit_position: 'after',
    },
    style: `bar_size bar_orientation bar_color_mode bar_effect bar_position bar_single_line bar_max_width
      bar_segments bar_ring bar_aligned icon_animation layout density min_width height frameless marginless
      multiline content_order reverse_secondary_info_row force_circular_background text_shadow text_effect
      unit_spacing custom_theme interpolate watermark badge_color card_mod`,
    unsupported: `center_zero bar_stack additions value_compact value_sign trend_indicator peak_marker
      status_label badge_icon alert_when`,
  },
};

const schema = v.object({
  ...progressSchema.entries,
  entity: entityField,
  name: rawField,
  icon: textField,
  name_info: rawField,
  state_content: listField(v.string()),
  color: rawField,
  bar_color: rawField,
  custom_info: rawField,
  tap_action: rawField,
  icon_tap_action: rawField,
  // A toggle that is kept behind one of these does not act from the whole row.
  hold_action: rawField,
  double_tap_action: rawField,
  icon_hold_action: rawField,
  icon_double_tap_action: rawField,
});

/** Unlike a tile's icon, it runs no script or scene, and moves no valve. */
const ICON_ACTS = /^(automation|fan|group|humidifier|input_boolean|light|switch)\./;
const BAR = { left: 56, right: 12, height: 6, room: 16 };

const progress: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, { grid: { columns: 6, min_columns: 6 } }, (subject) => {
    // These count down by the second.
    if (domainOf(config.entity) === 'timer' || config.unit?.endsWith('timer')) throw new LeftToServer();
    const shows = (part: string): boolean => !config.hide?.includes(part);
    const { share, text } = progressOf(context, subject.entity, config);
    const color = namedColor(context.theme, config.color) ?? tileColor(context, subject.entity);
    const joined = (parts: unknown[]): string => parts.filter(Boolean).join(' · ');
    const secondary = joined([
      shows('info') && renderedText(context, config.custom_info),
      shows('state_content') &&
        config.state_content?.length &&
        stateContent(context, subject.entity, config.state_content),
      shows('value') && text,
    ]);
    const usual = ICON_ACTS.test(config.entity) ? undefined : { action: 'none' };
    const tile = controlTile(context, subject, {
      icon: config.icon,
      color,
      primary: joined([subject.name, shows('name_info') && renderedText(context, config.name_info)]),
      secondary: shows('secondary_info') ? secondary : '',
      actions: { ...config, icon_tap_action: config.icon_tap_action ?? usual },
      controls: [],
    });
    if (!shows('progress_bar')) return tile;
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

/** entity-progress-card: a tile with a thin bar under its text. */
export const progressCard = adapt(UPSTREAM, progress);
