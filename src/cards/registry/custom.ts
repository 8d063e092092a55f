import type { CardFamily } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { advancedCameraCard } from '@/cards/custom/advanced-camera-card/advanced-camera-card';
import { alarmoCard } from '@/cards/custom/alarmo-card/alarmo-card';
import { apexchartsCard } from '@/cards/custom/apexcharts-card/apexcharts-card';
import { atomicCalendarCard } from '@/cards/custom/atomic-calendar-revive/atomic-calendar-revive';
import { autoEntitiesCard } from '@/cards/custom/auto-entities/auto-entities';
import { badgeContainerCard } from '@/cards/custom/badge-horizontal-container-card/badge-horizontal-container-card';
import { bannerCard } from '@/cards/custom/banner-card/banner-card';
import { barCard } from '@/cards/custom/bar-card/bar-card';
import { batteryStateCard } from '@/cards/custom/battery-state-card/battery-state-card';
import {
  betterDialCard,
  betterMiniClimateCard,
  earlierBetterDialCard,
} from '@/cards/custom/better-thermostat/better-thermostat';
import { bigNumberCard } from '@/cards/custom/bignumber-card/bignumber-card';
import { bootstrapGridCard } from '@/cards/custom/bootstrap-grid-card/bootstrap-grid-card';
import { bubbleCard } from '@/cards/custom/bubble-card/bubble-card';
import { customButtonCard } from '@/cards/custom/button-card/button-card';
import { calendarCardPro } from '@/cards/custom/calendar-card-pro/calendar-card-pro';
import { plainCalendarCard } from '@/cards/custom/calendar-card/calendar-card';
import { canvasGaugeCard } from '@/cards/custom/canvas-gauge-card/canvas-gauge-card';
import { cardModder } from '@/cards/custom/card-modder/card-modder';
import { cardTemplater } from '@/cards/custom/card-templater/card-templater';
import { clockWeatherCard } from '@/cards/custom/clock-weather-card/clock-weather-card';
import { collapsableCards } from '@/cards/custom/collapsable-cards/collapsable-cards';
import { compassCard } from '@/cards/custom/compass-card/compass-card';
import { configTemplateCard } from '@/cards/custom/config-template-card/config-template-card';
import { cssSwipeCard } from '@/cards/custom/css-swipe-card/css-swipe-card';
import { declutteringCard } from '@/cards/custom/decluttering-card/decluttering-card';
import { digitalClockCard } from '@/cards/custom/digital-clock/digital-clock';
import { enhancedShutterCard } from '@/cards/custom/enhanced-shutter-card/enhanced-shutter-card';
import { entityAttributesCard } from '@/cards/custom/entity-attributes-card/entity-attributes-card';
import { progressCard } from '@/cards/custom/entity-progress-card/entity-progress-card';
import { expanderCard } from '@/cards/custom/expander-card/expander-card';
import { flexTableCard } from '@/cards/custom/flex-table-card/flex-table-card';
import { flipdownTimerCard } from '@/cards/custom/flipdown-timer-card/flipdown-timer-card';
import { foldEntityRow } from '@/cards/custom/fold-entity-row/fold-entity-row';
import { proGaugeCard } from '@/cards/custom/gauge-card-pro/gauge-card-pro';
import { groupCard } from '@/cards/custom/group-card/group-card';
import { horizonCard } from '@/cards/custom/horizon-card/horizon-card';
import { hourlyWeatherCard } from '@/cards/custom/hourly-weather/hourly-weather';
import { htmlTemplateCard } from '@/cards/custom/html-template-card/html-template-card';
import { huiElement } from '@/cards/custom/hui-element/hui-element';
import { irrigationCard } from '@/cards/custom/irrigation-unlimited-card/irrigation-unlimited-card';
import { gapCard, layoutBreak, layoutCard } from '@/cards/custom/layout-card/layout-card';
import { lightEntityCard } from '@/cards/custom/light-entity-card/light-entity-card';
import { localConditionalCard } from '@/cards/custom/local-conditional-card/local-conditional-card';
import { entityLogbookCard } from '@/cards/custom/logbook-card/logbook-card';
import { miniClimateCard } from '@/cards/custom/mini-climate/mini-climate';
import { miniGraphCard } from '@/cards/custom/mini-graph-card/mini-graph-card';
import { miniMediaPlayerCard } from '@/cards/custom/mini-media-player/mini-media-player';
import { minimalisticAreaCard } from '@/cards/custom/minimalistic-area-card/minimalistic-area-card';
import { modCard } from '@/cards/custom/mod-card/mod-card';
import { circularGaugeCard } from '@/cards/custom/modern-circular-gauge/modern-circular-gauge';
import { multipleEntityRow } from '@/cards/custom/multiple-entity-row/multiple-entity-row';
import { chipsCard } from '@/cards/custom/mushroom/chips-card';
import {
  alarmCard,
  climateCard,
  coverCard,
  fanCard,
  humidifierCard,
  lightCard,
  lockCard,
  mushroomEntityCard,
  mushroomVacuumCard,
  numberCard,
  personCard,
  selectCard,
  updateCard,
} from '@/cards/custom/mushroom/domain-cards';
import { emptyCard } from '@/cards/custom/mushroom/empty-card';
import { mediaPlayerCard } from '@/cards/custom/mushroom/media-player-card';
import { legacyTemplateCard, templateCard } from '@/cards/custom/mushroom/template-card';
import { titleCard } from '@/cards/custom/mushroom/title-card';
import { earlierMySliderCard, mySliderCard } from '@/cards/custom/my-slider/my-slider';
import { navbarCard } from '@/cards/custom/navbar-card/navbar-card';
import { neerslagCard } from '@/cards/custom/neerslag-card/neerslag-card';
import { paperButtonsRow } from '@/cards/custom/paper-buttons-row/paper-buttons-row';
import { plotlyCard } from '@/cards/custom/plotly-graph/plotly-graph';
import { popupCard } from '@/cards/custom/popup-card/popup-card';
import { powerFlowPlusCard } from '@/cards/custom/power-flow-card-plus/power-flow-card-plus';
import { powerFlowCard } from '@/cards/custom/power-flow-card/power-flow-card';
import { powerWheelCard } from '@/cards/custom/power-wheel-card/power-wheel-card';
import { purifierCard } from '@/cards/custom/purifier-card/purifier-card';
import { rainGaugeCard } from '@/cards/custom/rain-gauge-card/rain-gauge-card';
import { restrictionCard } from '@/cards/custom/restriction-card/restriction-card';
import { rgbLightCard } from '@/cards/custom/rgb-light-card/rgb-light-card';
import { rokuCard } from '@/cards/custom/roku-card/roku-card';
import { roomCard } from '@/cards/custom/room-card/room-card';
import { sankeyChartCard } from '@/cards/custom/sankey-chart/sankey-chart';
import { schedulerCard } from '@/cards/custom/scheduler-card/scheduler-card';
import { shutterCard } from '@/cards/custom/shutter-card/shutter-card';
import { simpleClockCard } from '@/cards/custom/simple-clock-card/simple-clock-card';
import { simpleSwipeCard } from '@/cards/custom/simple-swipe-card/simple-swipe-card';
import { simpleTabsCard } from '@/cards/custom/simple-tabs/simple-tabs';
import { simpleThermostatCard } from '@/cards/custom/simple-thermostat/simple-thermostat';
import { simpleWeatherCard } from '@/cards/custom/simple-weather-card/simple-weather-card';
import { sliderButtonCard } from '@/cards/custom/slider-button-card/slider-button-card';
import { sliderEntityRow } from '@/cards/custom/slider-entity-row/slider-entity-row';
import { stackInCard } from '@/cards/custom/stack-in-card/stack-in-card';
import { stateSwitchCard } from '@/cards/custom/state-switch/state-switch';
import { streamlineCard } from '@/cards/custom/streamline-card/streamline-card';
import { sunCard } from '@/cards/custom/sun-card/sun-card';
import { surveillanceCard } from '@/cards/custom/surveillance-card/surveillance-card';
import { swipeCard } from '@/cards/custom/swipe-card/swipe-card';
import { programmableTabbedCard } from '@/cards/custom/tabbed-card-programmable/tabbed-card-programmable';
import { tabbedCard } from '@/cards/custom/tabbed-card/tabbed-card';
import { templateEntityRow } from '@/cards/custom/template-entity-row/template-entity-row';
import { textDividerCard } from '@/cards/custom/text-divider-row/text-divider-row';
import { plainDialCard } from '@/cards/custom/thermostat-card/thermostat-card';
import { darkDialCard } from '@/cards/custom/thermostat-dark-card/thermostat-dark-card';
import { timePickerCard } from '@/cards/custom/time-picker-card/time-picker-card';
import { timerBarCard } from '@/cards/custom/timer-bar-card/timer-bar-card';
import { upcomingMediaCard } from '@/cards/custom/upcoming-media-card/upcoming-media-card';
import { uptimeCard } from '@/cards/custom/uptime-card/uptime-card';
import { uvIndexCard } from '@/cards/custom/uv-index-card/uv-index-card';
import { vacuumCard } from '@/cards/custom/vacuum-card/vacuum-card';
import { verticalStackInCard } from '@/cards/custom/vertical-stack-in-card/vertical-stack-in-card';
import { weatherCard } from '@/cards/custom/weather-card/weather-card';
import { weatherChartCard } from '@/cards/custom/weather-chart-card/weather-chart-card';
import { forecastCard } from '@/cards/custom/weather-forecast-card/weather-forecast-card';
import { webrtcCameraCard } from '@/cards/custom/webrtc-camera/webrtc-camera';
import { weekPlannerCard } from '@/cards/custom/week-planner-card/week-planner-card';
import { xiaomiVacuumCard } from '@/cards/custom/xiaomi-vacuum-card/xiaomi-vacuum-card';
import { vacuumMapCard } from '@/cards/custom/xiaomi-vacuum-map-card/xiaomi-vacuum-map-card';
import { loneRowCard } from '@/cards/rows/row-card';

export const customCards: CardFamily = {
  'custom:advanced-camera-card': () => advancedCameraCard,
  'custom:alarmo-card': () => alarmoCard,
  'custom:apexcharts-card': () => apexchartsCard,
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
  'custom:bootstrap-grid-card': () => bootstrapGridCard,
  'custom:bubble-card': () => bubbleCard,
  'custom:button-card': () => customButtonCard,
  'custom:calendar-card': () => plainCalendarCard,
  'custom:calendar-card-pro': () => calendarCardPro,
  'custom:canvas-gauge-card': () => canvasGaugeCard,
  'custom:card-modder': () => cardModder,
  'custom:card-templater': () => cardTemplater,
  'custom:clock-weather-card': () => clockWeatherCard,
  'custom:collapsable-cards': () => collapsableCards,
  'custom:compass-card': () => compassCard,
  'custom:config-template-card': () => configTemplateCard,
  'custom:css-swipe-card': () => cssSwipeCard,
  'custom:decluttering-card': () => declutteringCard,
  'custom:digital-clock': () => digitalClockCard,
  'custom:enhanced-shutter-card': () => enhancedShutterCard,
  'custom:entity-attributes-card': () => entityAttributesCard,
  'custom:entity-progress-card': () => progressCard,
  'custom:expander-card': () => expanderCard,
  'custom:flex-table-card': () => flexTableCard,
  'custom:flipdown-timer-card': () => flipdownTimerCard,
  'custom:fold-entity-row': () => adapt(foldEntityRow.upstream, loneRowCard),
  'custom:frigate-card': () => advancedCameraCard,
  'custom:gap-card': () => gapCard,
  'custom:gauge-card-pro': () => proGaugeCard,
  'custom:group-card': () => groupCard,
  'custom:horizon-card': () => horizonCard,
  'custom:hourly-weather': () => hourlyWeatherCard,
  'custom:html-template-card': () => htmlTemplateCard,
  'custom:hui-element': () => huiElement,
  'custom:irrigation-unlimited-card': () => irrigationCard,
  'custom:layout-break': () => layoutBreak,
  'custom:layout-card': () => layoutCard,
  'custom:light-entity-card': () => lightEntityCard,
  'custom:local-conditional-card': () => localConditionalCard,
  'custom:logbook-card': () => entityLogbookCard,
  'custom:mini-climate': () => miniClimateCard,
  'custom:mini-graph-card': () => miniGraphCard,
  'custom:mini-media-player': () => miniMediaPlayerCard,
  'custom:minimalistic-area-card': () => minimalisticAreaCard,
  'custom:mod-card': () => modCard,
  'custom:modern-circular-gauge': () => circularGaugeCard,
  'custom:multiple-entity-row': () => adapt(multipleEntityRow.upstream, loneRowCard),
  'custom:mushroom-alarm-control-panel-card': () => alarmCard,
  'custom:mushroom-chips-card': () => chipsCard,
  'custom:mushroom-climate-card': () => climateCard,
  'custom:mushroom-cover-card': () => coverCard,
  'custom:mushroom-empty-card': () => emptyCard,
  'custom:mushroom-entity-card': () => mushroomEntityCard,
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
  'custom:mushroom-vacuum-card': () => mushroomVacuumCard,
  'custom:my-slider': () => earlierMySliderCard,
  'custom:my-slider-v2': () => mySliderCard,
  'custom:navbar-card': () => navbarCard,
  'custom:neerslag-card': () => neerslagCard,
  'custom:paper-buttons-row': () => adapt(paperButtonsRow.upstream, loneRowCard),
  'custom:plotly-graph': () => plotlyCard,
  'custom:popup-card': () => popupCard,
  'custom:power-flow-card': () => powerFlowCard,
  'custom:power-flow-card-plus': () => powerFlowPlusCard,
  'custom:power-wheel-card': () => powerWheelCard,
  'custom:purifier-card': () => purifierCard,
  'custom:rain-gauge-card': () => rainGaugeCard,
  'custom:restriction-card': () => restrictionCard,
  'custom:rgb-light-card': () => rgbLightCard,
  'custom:roku-card': () => rokuCard,
  'custom:room-card': () => roomCard,
  'custom:sankey-chart': () => sankeyChartCard,
  'custom:scheduler-card': () => schedulerCard,
  'custom:shutter-card': () => shutterCard,
  'custom:simple-clock-card': () => simpleClockCard,
  'custom:simple-swipe-card': () => simpleSwipeCard,
  'custom:simple-tabs': () => simpleTabsCard,
  'custom:simple-thermostat': () => simpleThermostatCard,
  'custom:simple-weather-card': () => simpleWeatherCard,
  'custom:slider-button-card': () => sliderButtonCard,
  'custom:slider-entity-row': () => adapt(sliderEntityRow.upstream, loneRowCard),
  'custom:stack-in-card': () => stackInCard,
  'custom:state-switch': () => stateSwitchCard,
  'custom:streamline-card': () => streamlineCard,
  'custom:sun-card': () => sunCard,
  'custom:surveillance-card': () => surveillanceCard,
  'custom:swipe-card': () => swipeCard,
  'custom:tabbed-card': () => tabbedCard,
  'custom:tabbed-card-programmable': () => programmableTabbedCard,
  'custom:template-entity-row': () => adapt(templateEntityRow.upstream, loneRowCard),
  'custom:text-divider-row': () => textDividerCard,
  'custom:thermostat-card': () => plainDialCard,
  'custom:thermostat-dark-card': () => darkDialCard,
  'custom:time-picker-card': () => timePickerCard,
  'custom:timer-bar-card': () => timerBarCard,
  'custom:upcoming-media-card': () => upcomingMediaCard,
  'custom:uptime-card': () => uptimeCard,
  'custom:uv-index-card': () => uvIndexCard,
  'custom:vacuum-card': () => vacuumCard,
  'custom:vertical-stack-in-card': () => verticalStackInCard,
  'custom:weather-card': () => weatherCard,
  'custom:weather-chart-card': () => weatherChartCard,
  'custom:weather-forecast-card': () => forecastCard,
  'custom:webrtc-camera': () => webrtcCameraCard,
  'custom:week-planner-card': () => weekPlannerCard,
  'custom:xiaomi-vacuum-card': () => xiaomiVacuumCard,
  'custom:xiaomi-vacuum-map-card': () => vacuumMapCard,
};
