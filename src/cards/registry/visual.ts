import type { CardFamily } from '../card';
import { gaugeCard } from '../gauge/gauge';
import { mapCard } from '../map/map';
import { pictureElementsCard } from '../picture-elements/picture-elements';
import { advancedCameraCard, webrtcCameraCard } from '../picture/camera-cards';
import { pictureCard } from '../picture/picture';
import { pictureEntityCard } from '../picture/picture-entity';
import { pictureGlanceCard } from '../picture/picture-glance';
import { clockWeatherCard } from '../weather/clock-weather-card';
import { hourlyWeatherCard } from '../weather/hourly-weather';
import { simpleWeatherCard } from '../weather/simple-weather-card';
import { weatherCard } from '../weather/weather-card';
import { weatherChartCard } from '../weather/weather-chart-card';
import { weatherForecastCard } from '../weather/weather-forecast';

export const visualCards: CardFamily = {
  gauge: () => gaugeCard,
  map: () => mapCard,
  picture: () => pictureCard,
  'picture-elements': () => pictureElementsCard,
  'picture-entity': () => pictureEntityCard,
  'picture-glance': () => pictureGlanceCard,
  'weather-forecast': () => weatherForecastCard,
  'custom:advanced-camera-card': () => advancedCameraCard,
  'custom:clock-weather-card': () => clockWeatherCard,
  'custom:frigate-card': () => advancedCameraCard,
  'custom:hourly-weather': () => hourlyWeatherCard,
  'custom:simple-weather-card': () => simpleWeatherCard,
  'custom:weather-card': () => weatherCard,
  'custom:weather-chart-card': () => weatherChartCard,
  'custom:webrtc-camera': () => webrtcCameraCard,
};
