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

let taskFontScale: number | undefined;

/** React Native's own value changes only when the app comes to the front, so a widget task brings one. */
export function setTaskFontScale(fontScale: number | undefined): void {
  taskFontScale = fontScale;
}

export function readDevice(): Device {
  const [calendar] = getCalendars();
  return {
    tags: getLocales().map((locale) => locale.languageTag),
    hour12: calendar.uses24hourClock === false,
    timeZone: calendar.timeZone ?? 'UTC',
    fontScale: taskFontScale ?? PixelRatio.getFontScale(),
    density: PixelRatio.get(),
  };
}
