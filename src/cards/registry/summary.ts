import { alertCard } from '../alert/alert';
import { areaCard } from '../area/area';
import type { CardFamily } from '../card';
import { homeSummaryCard } from '../home-summary/home-summary';
import { shortcutCard } from '../shortcut/shortcut';
import { toggleGroupCard } from '../toggle-group/toggle-group';
import { discoveredDevicesCard, repairsCard, updatesCard } from '../upkeep/upkeep';

export const summaryCards: CardFamily = {
  alert: () => alertCard,
  area: () => areaCard,
  'discovered-devices': () => discoveredDevicesCard,
  'home-summary': () => homeSummaryCard,
  repairs: () => repairsCard,
  shortcut: () => shortcutCard,
  'toggle-group': () => toggleGroupCard,
  updates: () => updatesCard,
};
