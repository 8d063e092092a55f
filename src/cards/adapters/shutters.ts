import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import type { Card, CardContext, RawConfig } from '../card';
import { amountSlider, amountText } from '../controls/amounts';
import { commandButtons } from '../controls/commands';
import { motorCommands, positionAmount, positionSlider, tiltCommands } from '../controls/domains/cover';
import { subjectCard } from '../controls/subject-card';
import { adapt, type Options, type Upstream } from '../declared-options';
import { entityField, numberField, textField } from '../fields';
import { blockCard } from '../parts/block-card';
import { cardTitle } from '../parts/card-title';
import { entityList } from '../parts/entity-list';
import { LeftToServer } from '../placeholder/left-to-server';
import { lockedCard } from '../stack/restriction';
import { controlTile } from './control-tile';
import { joined } from './joined';

// A tile for each cover, without the cards' drawing of a window.

const coversField = entityList(v.looseObject({ entity: entityField }));

function coverTile(context: CardContext, config: RawConfig & { entity: string }): Card | null {
  const tile = subjectCard(context, config, {}, (subject) => {
    const { entity } = subject;
    const amount = positionAmount(entity);
    const partial = v.parse(numberField, config.partial_close_percentage);
    const stop = amount &&
      partial && {
        ...amountSlider(subject, amount).set(partial),
        text: amountText(subject, amount, partial).text,
      };
    const motor =
      config.show_standard_buttons === false
        ? []
        : (commandButtons(subject, motorCommands(entity))?.buttons ?? []);
    const buttons = stop ? [...motor, stop] : motor;
    const sensors = [config.battery_entity, config.signal_entity].flatMap((id) => {
      if (id === 'auto') throw new LeftToServer();
      const sensor = typeof id === 'string' && readEntity(context, id);
      return sensor ? stateText(context, sensor) : [];
    });
    const state = config.show_opening === false ? [] : [stateContent(context, entity)];
    return controlTile(context, subject, {
      hidesName: config.show_name === false,
      secondary: [...state, ...sensors].join(' · '),
      controls: [
        buttons.length > 0 && { kind: 'buttons', buttons },
        positionSlider(subject),
        Boolean(config.can_tilt) && commandButtons(subject, tiltCommands(entity)),
      ],
    });
  });
  return config.passive_mode ? lockedCard(tile, context) : tile;
}

function shutters(config: RawConfig, context: CardContext, optionsOf: (own: RawConfig) => RawConfig): Card {
  const tiles = (v.parse(coversField, config.entities) ?? []).flatMap(
    (own) => coverTile(context, { ...optionsOf(own), entity: own.entity }) ?? [],
  );
  if (tiles.length === 0) throw new LeftToServer();
  const title = v.parse(textField, config.title);
  const heading = title
    ? [blockCard(context, { layOut: (width) => cardTitle(context.theme, width, { title, overlap: 16 }) })]
    : [];
  return joined(context, [...heading, ...tiles]);
}

const SHUTTER: Upstream = {
  project: 'Deejayfool/hass-shutter-card',
  release: '1.4.0',
  options: {
    followed: 'title',
    nested: {
      entities: {
        followed: 'entity name can_tilt partial_close_percentage',
        choices: { offset_closed_percentage: '0' },
        style: 'buttons_position title_position shutter_width_px always_percentage disable_end_buttons',
        // Such a shutter is closed where its state says open.
        unsupported: 'invert_percentage',
      },
    },
  },
};

export const shutterCard = adapt(SHUTTER, (config, context: CardContext) =>
  shutters(config, context, (own) => own),
);

/** For one cover, or for all at the top of the card. */
const ENHANCED_COVER = {
  followed: `passive_mode partial_close_percentage battery_entity signal_entity show_name name_disabled
    show_opening opening_disabled show_standard_buttons disable_standard_buttons show_tilt show_tilt_buttons
    show_tilt_slider`,
  // The preset for an awning turns its texts round.
  choices: { offset_closed_percentage: '0', shutter_preset: 'roller-shutter curtain shade blind compact' },
  style: `stacked show_window show_open_close_slider show_partial_open_buttons disable_partial_open_buttons
    tilt_slider_only image_map window_image view_image shutter_slat_image shutter_bottom_image rotate_slat_image
    stretch_bottom_image base_height_px base_width_px resize_height_pct resize_width_pct top_offset_pct
    bottom_offset_pct closing_direction buttons_position icons_position name_position opening_position
    inline_header scale_texts scale_buttons scale_icons tilt_angle_min tilt_angle_max picker_overlap_px
    always_percentage disable_end_buttons debug`,
  unsupported: `invert_percentage invert_percentage_ui invert_percentage_cover invert_open_close
    invert_open_close_ui invert_open_close_cover invert_percentage_tilt_ui invert_percentage_tilt_cover
    button_up_hide_states button_stop_hide_states button_down_hide_states show_group_members`,
} satisfies Options;

const ENHANCED: Upstream = {
  project: 'marcelhoogantink/enhanced-shutter-card',
  release: '1.6.1',
  options: {
    ...ENHANCED_COVER,
    followed: `title ${ENHANCED_COVER.followed}`,
    nested: { entities: { ...ENHANCED_COVER, followed: `entity name ${ENHANCED_COVER.followed}` } },
  },
};

export const enhancedShutterCard = adapt(ENHANCED, (config, context: CardContext) =>
  shutters(config, context, (own) => {
    const cover = { ...config, ...own };
    return {
      show_name: !cover.name_disabled,
      show_opening: !cover.opening_disabled,
      show_standard_buttons: !cover.disable_standard_buttons,
      can_tilt:
        cover.show_tilt !== false && (cover.show_tilt_buttons !== false || cover.show_tilt_slider !== false),
      ...cover,
    };
  }),
);
