import { getCalendars, getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';

export interface Device {
  tags: string[];
  hour12: boolean;
  timeZone: string;
  fontScale: number;
  /** Pixels per dp. */
  density: number;
}

export function readDevice(): Device {
  const [calendar] = getCalendars();
  return {
    tags: getLocales().map((locale) => locale.languageTag),
    hour12: calendar.uses24hourClock === false,
    timeZone: calendar.timeZone ?? 'UTC',
    fontScale: PixelRatio.getFontScale(),
    density: PixelRatio.get(),
  };
}
