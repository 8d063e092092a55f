import { numberAttribute, textAttribute, type EntityState } from '@/home-assistant/entity';
import type { Locale } from '@/i18n/locale';

/** A player that is given an address reports it as the title, with the signature that grants access to it. */
export function mediaTitle(player: EntityState): string | undefined {
  const title = textAttribute(player, 'media_title')?.split('?authSig=')[0];
  if (!title || !/^https?:\/\//.test(title)) return title;
  const file = title.slice(title.lastIndexOf('/') + 1);
  try {
    return decodeURIComponent(file);
  } catch {
    return file;
  }
}

/** The line beneath the title: the artist, series, channel or app. */
export function mediaDescription({ t }: Locale, player: EntityState): string | undefined {
  const { media_content_type: type, media_season: season, media_episode: episode } = player.attributes;
  const read = (name: string): string | undefined => textAttribute(player, name);
  switch (type) {
    case 'music':
    case 'image':
      return read('media_artist');
    case 'playlist':
      return read('media_playlist') || read('media_artist');
    case 'channel':
      return read('media_channel');
    case 'tvshow': {
      const series = read('media_series_title');
      if (!series || !season) return series;
      return episode
        ? t('control.episode', { series, season, episode })
        : t('control.season', { series, season });
    }
    default:
      return read('app_name');
  }
}

/** From 0 to 1. A player reports its position only now and then, so a playing one has moved on since. */
export function mediaProgress(player: EntityState, now: number): number | undefined {
  const duration = numberAttribute(player, 'media_duration');
  const position = numberAttribute(player, 'media_position');
  if (!duration || position === undefined) return undefined;
  const reported = Date.parse(textAttribute(player, 'media_position_updated_at') ?? '');
  const since = player.state === 'playing' && reported ? (now - reported) / 1000 : 0;
  return Math.min(1, Math.max(0, (position + since) / duration));
}
