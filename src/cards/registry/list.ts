import { calendarCard } from '../calendar/calendar';
import type { CardFamily } from '../card';
import { clockCard } from '../clock/clock';
import { dateCard } from '../date/date';
import { distributionCard } from '../distribution/distribution';
import { emptyStateCard } from '../empty-state/empty-state';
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
  'custom:fold-entity-row': () => loneRowCard,
  'custom:multiple-entity-row': () => loneRowCard,
  'custom:paper-buttons-row': () => loneRowCard,
  'custom:slider-entity-row': () => loneRowCard,
  'custom:template-entity-row': () => loneRowCard,
};
