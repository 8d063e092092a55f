import { calendarCard } from '../calendar/calendar';
import type { CardFamily } from '../card';
import { clockCard } from '../clock/clock';
import { dateCard } from '../date/date';
import { adapt } from '../declared-options';
import { distributionCard } from '../distribution/distribution';
import { emptyStateCard } from '../empty-state/empty-state';
import { foldEntityRow } from '../entities/custom/fold-entity-row';
import { multipleEntityRow } from '../entities/custom/multiple-entity-row';
import { paperButtonsRow } from '../entities/custom/paper-buttons-row';
import { sliderEntityRow } from '../entities/custom/slider-entity-row';
import { templateEntityRow } from '../entities/custom/template-entity-row';
import { entitiesCard, loneRowCard } from '../entities/entities';
import { entityCard } from '../entity/entity';
import { glanceCard } from '../glance/glance';
import { logbookCard } from '../logbook/logbook';
import { markdownCard } from '../markdown/markdown';
import { plantStatusCard } from '../plant-status/plant-status';
import { timerListCard } from '../timer-list/timer-list';
import { shoppingListCard, todoListCard } from '../todo-list/todo-list';

export const listCards: CardFamily = {
  calendar: () => calendarCard,
  clock: () => clockCard,
  date: () => dateCard,
  distribution: () => distributionCard,
  'empty-state': () => emptyStateCard,
  entities: () => entitiesCard,
  entity: () => entityCard,
  glance: () => glanceCard,
  logbook: () => logbookCard,
  markdown: () => markdownCard,
  'plant-status': () => plantStatusCard,
  'shopping-list': () => shoppingListCard,
  'timer-list': () => timerListCard,
  'todo-list': () => todoListCard,
  'custom:fold-entity-row': () => adapt(foldEntityRow.upstream, loneRowCard),
  'custom:multiple-entity-row': () => adapt(multipleEntityRow.upstream, loneRowCard),
  'custom:paper-buttons-row': () => adapt(paperButtonsRow.upstream, loneRowCard),
  'custom:slider-entity-row': () => adapt(sliderEntityRow.upstream, loneRowCard),
  'custom:template-entity-row': () => adapt(templateEntityRow.upstream, loneRowCard),
};
