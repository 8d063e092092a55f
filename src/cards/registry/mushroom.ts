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
import { mediaPlayerCard } from '../mushroom/media-player-card';
import { legacyTemplateCard, templateCard } from '../mushroom/template-card';
import { titleCard } from '../mushroom/title-card';
import { blankCard } from '../parts/blank-card';
import { unlessScripted } from '../parts/unless-scripted';

export const mushroomCards: CardFamily = {
  'custom:mushroom-alarm-control-panel-card': () => unlessScripted(alarmCard),
  'custom:mushroom-chips-card': () => unlessScripted(chipsCard),
  'custom:mushroom-climate-card': () => unlessScripted(climateCard),
  'custom:mushroom-cover-card': () => unlessScripted(coverCard),
  'custom:mushroom-empty-card': () => () => blankCard({ columns: 6, rows: 1 }),
  'custom:mushroom-entity-card': () => unlessScripted(entityCard),
  'custom:mushroom-fan-card': () => unlessScripted(fanCard),
  'custom:mushroom-humidifier-card': () => unlessScripted(humidifierCard),
  'custom:mushroom-legacy-template-card': () => unlessScripted(legacyTemplateCard),
  'custom:mushroom-light-card': () => unlessScripted(lightCard),
  'custom:mushroom-lock-card': () => unlessScripted(lockCard),
  'custom:mushroom-media-player-card': () => unlessScripted(mediaPlayerCard),
  'custom:mushroom-number-card': () => unlessScripted(numberCard),
  'custom:mushroom-person-card': () => unlessScripted(personCard),
  'custom:mushroom-select-card': () => unlessScripted(selectCard),
  'custom:mushroom-template-card': () => unlessScripted(templateCard),
  'custom:mushroom-title-card': () => unlessScripted(titleCard),
  'custom:mushroom-update-card': () => unlessScripted(updateCard),
  'custom:mushroom-vacuum-card': () => unlessScripted(vacuumCard),
};
