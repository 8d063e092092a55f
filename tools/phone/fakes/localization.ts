import type { Fake } from './fake';

export const localization: Fake = ({ device: { settings } }) => ({
  getLocales: () =>
    settings.languages.map((languageTag) => ({ languageTag, languageCode: languageTag.split('-')[0] })),
  getCalendars: () => [{ uses24hourClock: !settings.hour12, timeZone: settings.timeZone }],
});
