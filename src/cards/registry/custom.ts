import { batteryStateCard } from '../adapters/battery-state';
import { betterDialCard, betterMiniClimateCard, earlierBetterDialCard } from '../adapters/better-thermostat';
import { bigNumberCard } from '../adapters/big-number';
import { calendarCardPro } from '../adapters/calendar-pro';
import { atomicCalendarCard, plainCalendarCard, weekPlannerCard } from '../adapters/calendars';
import { digitalClockCard, simpleClockCard } from '../adapters/clocks';
import { compassCard } from '../adapters/compass';
import { darkDialCard, plainDialCard } from '../adapters/dials';
import { entityLogbookCard } from '../adapters/entity-logbook';
import { forecastCard } from '../adapters/forecast';
import {
  canvasGaugeCard,
  circularGaugeCard,
  proGaugeCard,
  rainGaugeCard,
  uvIndexCard,
} from '../adapters/gauges';
import { htmlTemplateCard } from '../adapters/html-template';
import { lightEntityCard, rgbLightCard } from '../adapters/lights';
import { alarmoCard, groupCard, textDividerCard } from '../adapters/look-alikes';
import { navbarCard } from '../adapters/navbar';
import { plotlyCard } from '../adapters/plotly';
import { powerWheelCard } from '../adapters/power-wheel';
import { purifierCard } from '../adapters/purifier';
import { rokuCard } from '../adapters/roku';
import { schedulerCard } from '../adapters/scheduler';
import { enhancedShutterCard, shutterCard } from '../adapters/shutters';
import { earlierMySliderCard, mySliderCard, sliderButtonCard } from '../adapters/sliders';
import { horizonCard, sunCard } from '../adapters/sun';
import { surveillanceCard } from '../adapters/surveillance';
import { miniClimateCard, simpleThermostatCard } from '../adapters/thermostats';
import { flipdownTimerCard, timePickerCard } from '../adapters/time-cards';
import { upcomingMediaCard } from '../adapters/upcoming-media';
import { vacuumMapCard } from '../adapters/vacuum-map';
import { vacuumCard } from '../adapters/vacuums';
import { xiaomiVacuumCard } from '../adapters/xiaomi-vacuum';
import { autoEntitiesCard } from '../auto-entities/auto-entities';
import { badgeContainerCard } from '../badges/container-card';
import { barCard } from '../bar-card/bar-card';
import { progressCard } from '../bar-card/progress-card';
import { customButtonCard } from '../button-card/button-card';
import type { CardFamily } from '../card';
import { cardTemplater } from '../decluttering/card-templater';
import { configTemplateCard, declutteringCard, streamlineCard } from '../decluttering/decluttering';
import { irrigationCard } from '../irrigation/irrigation';
import { miniMediaPlayerCard } from '../mini-media-player/mini-media-player';
import { neerslagCard } from '../neerslag/neerslag';
import { bannerCard } from '../rooms/banner-card';
import { minimalisticAreaCard } from '../rooms/minimalistic-area-card';
import { roomCard } from '../rooms/room-card';
import { sankeyChartCard } from '../sankey-chart/sankey-chart';
import { entityAttributesCard } from '../table/entity-attributes';
import { flexTableCard } from '../table/flex-table';
import { timerBarCard } from '../timer-bar/timer-bar';
import { uptimeCard } from '../uptime/uptime';

export const customCards: CardFamily = {
  'custom:alarmo-card': () => alarmoCard,
  'custom:atomic-calendar-revive': () => atomicCalendarCard,
  'custom:auto-entities': () => autoEntitiesCard,
  'custom:badge-horizontal-container-card': () => badgeContainerCard,
  'custom:banner-card': () => bannerCard,
  'custom:bar-card': () => barCard,
  'custom:battery-state-card': () => batteryStateCard,
  'custom:better-thermostat-mini-climate-card': () => betterMiniClimateCard,
  'custom:better-thermostat-normal-climate-card': () => betterDialCard,
  'custom:better-thermostat-ui-card': () => earlierBetterDialCard,
  'custom:bignumber-card': () => bigNumberCard,
  'custom:button-card': () => customButtonCard,
  'custom:calendar-card': () => plainCalendarCard,
  'custom:calendar-card-pro': () => calendarCardPro,
  'custom:canvas-gauge-card': () => canvasGaugeCard,
  'custom:card-templater': () => cardTemplater,
  'custom:compass-card': () => compassCard,
  'custom:config-template-card': () => configTemplateCard,
  'custom:decluttering-card': () => declutteringCard,
  'custom:digital-clock': () => digitalClockCard,
  'custom:enhanced-shutter-card': () => enhancedShutterCard,
  'custom:entity-attributes-card': () => entityAttributesCard,
  'custom:entity-progress-card': () => progressCard,
  'custom:flex-table-card': () => flexTableCard,
  'custom:flipdown-timer-card': () => flipdownTimerCard,
  'custom:gauge-card-pro': () => proGaugeCard,
  'custom:group-card': () => groupCard,
  'custom:horizon-card': () => horizonCard,
  'custom:html-template-card': () => htmlTemplateCard,
  'custom:irrigation-unlimited-card': () => irrigationCard,
  'custom:light-entity-card': () => lightEntityCard,
  'custom:logbook-card': () => entityLogbookCard,
  'custom:mini-climate': () => miniClimateCard,
  'custom:mini-media-player': () => miniMediaPlayerCard,
  'custom:minimalistic-area-card': () => minimalisticAreaCard,
  'custom:modern-circular-gauge': () => circularGaugeCard,
  'custom:my-slider': () => earlierMySliderCard,
  'custom:my-slider-v2': () => mySliderCard,
  'custom:navbar-card': () => navbarCard,
  'custom:neerslag-card': () => neerslagCard,
  'custom:plotly-graph': () => plotlyCard,
  'custom:power-wheel-card': () => powerWheelCard,
  'custom:purifier-card': () => purifierCard,
  'custom:rain-gauge-card': () => rainGaugeCard,
  'custom:rgb-light-card': () => rgbLightCard,
  'custom:roku-card': () => rokuCard,
  'custom:room-card': () => roomCard,
  'custom:sankey-chart': () => sankeyChartCard,
  'custom:scheduler-card': () => schedulerCard,
  'custom:shutter-card': () => shutterCard,
  'custom:simple-clock-card': () => simpleClockCard,
  'custom:simple-thermostat': () => simpleThermostatCard,
  'custom:slider-button-card': () => sliderButtonCard,
  'custom:streamline-card': () => streamlineCard,
  'custom:sun-card': () => sunCard,
  'custom:surveillance-card': () => surveillanceCard,
  'custom:text-divider-row': () => textDividerCard,
  'custom:thermostat-card': () => plainDialCard,
  'custom:thermostat-dark-card': () => darkDialCard,
  'custom:time-picker-card': () => timePickerCard,
  'custom:timer-bar-card': () => timerBarCard,
  'custom:upcoming-media-card': () => upcomingMediaCard,
  'custom:uptime-card': () => uptimeCard,
  'custom:uv-index-card': () => uvIndexCard,
  'custom:vacuum-card': () => vacuumCard,
  'custom:weather-forecast-card': () => forecastCard,
  'custom:week-planner-card': () => weekPlannerCard,
  'custom:xiaomi-vacuum-card': () => xiaomiVacuumCard,
  'custom:xiaomi-vacuum-map-card': () => vacuumMapCard,
};
