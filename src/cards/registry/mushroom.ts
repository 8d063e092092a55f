import type { CardFamily } from '../card';
import { chipsCard } from '../mushroom/chips-card';
import {
  alarmCard,
  climateCard,
  coverCard,
  entityCard,
  fanCard,
  humidifierCard,
  lightCard,
  lockCard,
  numberCard,
  personCard,
  selectCard,
  updateCard,
  vacuumCard,
} from '../mushroom/domain-cards';
import { emptyCard } from '../mushroom/empty-card';
import { mediaPlayerCard } from '../mushroom/media-player-card';
import { legacyTemplateCard, templateCard } from '../mushroom/template-card';
import { titleCard } from '../mushroom/title-card';

export const mushroomCards: CardFamily = {
  'custom:mushroom-alarm-control-panel-card': () => alarmCard,
  'custom:mushroom-chips-card': () => chipsCard,
  'custom:mushroom-climate-card': () => climateCard,
  'custom:mushroom-cover-card': () => coverCard,
  'custom:mushroom-empty-card': () => emptyCard,
  'custom:mushroom-entity-card': () => entityCard,
  'custom:mushroom-fan-card': () => fanCard,
  'custom:mushroom-humidifier-card': () => humidifierCard,
  'custom:mushroom-legacy-template-card': () => legacyTemplateCard,
  'custom:mushroom-light-card': () => lightCard,
  'custom:mushroom-lock-card': () => lockCard,
  'custom:mushroom-media-player-card': () => mediaPlayerCard,
  'custom:mushroom-number-card': () => numberCard,
  'custom:mushroom-person-card': () => personCard,
  'custom:mushroom-select-card': () => selectCard,
  'custom:mushroom-template-card': () => templateCard,
  'custom:mushroom-title-card': () => titleCard,
  'custom:mushroom-update-card': () => updateCard,
  'custom:mushroom-vacuum-card': () => vacuumCard,
};
