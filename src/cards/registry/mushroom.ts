import type { CardFamily } from '../card';
import { chipsCard } from '../mushroom/chips-card';
import * as domain from '../mushroom/domain-cards';
import { mediaPlayerCard } from '../mushroom/media-player-card';
import { legacyTemplateCard, templateCard } from '../mushroom/template-card';
import { titleCard } from '../mushroom/title-card';
import { blankCard } from '../parts/blank-card';
import { unlessScripted } from '../parts/unless-scripted';

export const mushroomCards: CardFamily = {
  'custom:mushroom-alarm-control-panel-card': () => unlessScripted(domain.alarmCard),
  'custom:mushroom-chips-card': () => unlessScripted(chipsCard),
  'custom:mushroom-climate-card': () => unlessScripted(domain.climateCard),
  'custom:mushroom-cover-card': () => unlessScripted(domain.coverCard),
  'custom:mushroom-empty-card': () => () => blankCard({ columns: 6, rows: 1 }),
  'custom:mushroom-entity-card': () => unlessScripted(domain.entityCard),
  'custom:mushroom-fan-card': () => unlessScripted(domain.fanCard),
  'custom:mushroom-humidifier-card': () => unlessScripted(domain.humidifierCard),
  'custom:mushroom-legacy-template-card': () => unlessScripted(legacyTemplateCard),
  'custom:mushroom-light-card': () => unlessScripted(domain.lightCard),
  'custom:mushroom-lock-card': () => unlessScripted(domain.lockCard),
  'custom:mushroom-media-player-card': () => unlessScripted(mediaPlayerCard),
  'custom:mushroom-number-card': () => unlessScripted(domain.numberCard),
  'custom:mushroom-person-card': () => unlessScripted(domain.personCard),
  'custom:mushroom-select-card': () => unlessScripted(domain.selectCard),
  'custom:mushroom-template-card': () => unlessScripted(templateCard),
  'custom:mushroom-title-card': () => unlessScripted(titleCard),
  'custom:mushroom-update-card': () => unlessScripted(domain.updateCard),
  'custom:mushroom-vacuum-card': () => unlessScripted(domain.vacuumCard),
};
