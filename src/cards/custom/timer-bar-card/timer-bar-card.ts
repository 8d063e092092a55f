import { entitiesCard } from '@/cards/built-in/entities/entities';
import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { isRecord } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { subjectOf } from '@/cards/kit/controls/subject';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { loneRowCard } from '@/cards/rows/row-card';
import { omit } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { countdownOf, countdownSchema, type Mode } from './countdown';
import { cardUpstream } from './upstream';

const FILTERED_MODES: Mode[] = ['active', 'pause', 'waiting'];

export const timerBarCard: CardKind = adapt(cardUpstream, resolve);

/** The card's options are the defaults of its rows. */
function resolve(config: RawConfig, context: CardContext): Card | null {
  if (!config.entities) return loneRowCard(config, context);
  const shared = omit(config, ['entities', 'name']);
  const all = [config.entities]
    .flat()
    .map(withEntityKey)
    .filter(isRecord)
    .map((own) => ({ ...shared, ...own }));
  if (all.some(({ entity }) => !entity)) throw new LeftToServer();
  const rows = config.filter ? filtered(context, all) : all;
  if (rows.length === 0) {
    const entities = [{ type: 'section', label: config.show_empty }];
    return config.show_empty ? entitiesCard({ title: config.name, entities }, context) : null;
  }
  const { header_entity: entity, header_secondary: secondary_info } = config;
  return entitiesCard(
    entity
      ? { entities: [{ type: 'simple-entity', entity, secondary_info }, ...rows] }
      : { title: config.name, entities: rows },
    context,
  );
}

function filtered(context: CardContext, rows: RawConfig[]): RawConfig[] {
  const modes = rows.map((row) => {
    const entity = context.home.state(String(row.entity));
    return entity && countdownOf(subjectOf(context, entity), v.parse(countdownSchema, row)).mode;
  });
  return FILTERED_MODES.flatMap((mode) => rows.filter((_, at) => modes[at] === mode));
}
