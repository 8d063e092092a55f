import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { entityField, numberField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { amountSlider, amountText } from '@/cards/kit/controls/amounts';
import { commandButtons } from '@/cards/kit/controls/commands';
import {
  motorCommands,
  positionAmount,
  positionSlider,
  tiltCommands,
} from '@/cards/kit/controls/domains/cover';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import { entityList } from '@/cards/kit/entities/entity-list';
import { blockCard } from '@/cards/kit/layout/block-card';
import { cardTitle } from '@/cards/kit/text/card-title';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { controlTile } from './control-tile';
import { joined } from './joined';
import { lockedCard } from './locked';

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

export function shutters(
  config: RawConfig,
  context: CardContext,
  optionsOf: (own: RawConfig) => RawConfig,
): Card {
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
