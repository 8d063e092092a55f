import { bannerCard } from '../adapters/banner';
import { batteryStateCard } from '../adapters/battery-state';
import * as alike from '../adapters/look-alikes';
import { rokuCard } from '../adapters/roku';
import { shutterCard, sliderCard } from '../adapters/sliders';
import { sunCard } from '../adapters/sun';
import * as thermostats from '../adapters/thermostats';
import { vacuumCard, vacuumMapCard } from '../adapters/vacuums';
import { autoEntitiesCard } from '../auto-entities/auto-entities';
import { barCard } from '../bar-card/bar-card';
import { progressCard } from '../bar-card/progress-card';
import { customButtonCard } from '../button-card/button-card';
import type { CardFamily } from '../card';
import { configTemplateCard, declutteringCard, streamlineCard } from '../decluttering/decluttering';
import { irrigationCard } from '../irrigation/irrigation';
import { miniMediaPlayerCard } from '../mini-media-player/mini-media-player';
import { neerslagCard } from '../neerslag/neerslag';
import { timerBarCard } from '../timer-bar/timer-bar';

export const customCards: CardFamily = {
  'custom:atomic-calendar-revive': () => alike.eventListCard,
  'custom:auto-entities': () => autoEntitiesCard,
  'custom:banner-card': () => bannerCard,
  'custom:bar-card': () => barCard,
  'custom:battery-state-card': () => batteryStateCard,
  'custom:better-thermostat-mini-climate-card': () => thermostats.betterMiniClimateCard,
  'custom:better-thermostat-normal-climate-card': () => thermostats.dialThermostatCard,
  'custom:better-thermostat-ui-card': () => thermostats.dialThermostatCard,
  'custom:bignumber-card': () => alike.bigNumberCard,
  'custom:button-card': () => customButtonCard,
  'custom:calendar-card-pro': () => alike.eventListCard,
  'custom:canvas-gauge-card': () => alike.canvasGaugeCard,
  'custom:config-template-card': () => configTemplateCard,
  'custom:decluttering-card': () => declutteringCard,
  'custom:digital-clock': () => alike.digitalClockCard,
  'custom:enhanced-shutter-card': () => shutterCard,
  'custom:entity-progress-card': () => progressCard,
  'custom:gauge-card-pro': () => alike.templatedGaugeCard,
  'custom:horizon-card': () => sunCard,
  'custom:hui-entities-card': () => alike.builtInByElement,
  'custom:hui-glance-card': () => alike.builtInByElement,
  'custom:hui-horizontal-stack-card': () => alike.builtInByElement,
  'custom:hui-markdown-card': () => alike.builtInByElement,
  'custom:hui-vertical-stack-card': () => alike.builtInByElement,
  'custom:irrigation-unlimited-card': () => irrigationCard,
  'custom:logbook-card': () => alike.entityLogbookCard,
  'custom:mini-climate': () => thermostats.miniClimateCard,
  'custom:mini-media-player': () => miniMediaPlayerCard,
  'custom:modern-circular-gauge': () => alike.templatedGaugeCard,
  'custom:my-slider': () => sliderCard,
  'custom:my-slider-v2': () => sliderCard,
  'custom:neerslag-card': () => neerslagCard,
  'custom:plotly-graph': () => alike.plotlyCard,
  'custom:rain-gauge-card': () => alike.rainGaugeCard,
  'custom:roku-card': () => rokuCard,
  'custom:shutter-card': () => shutterCard,
  'custom:simple-thermostat': () => thermostats.simpleThermostatCard,
  'custom:slider-button-card': () => sliderCard,
  'custom:streamline-card': () => streamlineCard,
  'custom:sun-card': () => sunCard,
  'custom:text-divider-row': () => alike.textDividerCard,
  'custom:thermostat-dark-card': () => thermostats.dialThermostatCard,
  'custom:timer-bar-card': () => timerBarCard,
  'custom:uv-index-card': () => alike.uvIndexCard,
  'custom:vacuum-card': () => vacuumCard,
  'custom:xiaomi-vacuum-map-card': () => vacuumMapCard,
};
