import { numberAttribute, supports, textAttribute, type EntityState } from '@/home-assistant/entity';
import { numberText, quantity } from './quantity';
import { stateText } from './state-text';
import type { Surroundings } from './surroundings';

const REPORTS_PROGRESS = 4;

export function installStatus(s: Surroundings, update: EntityState): string {
  const { locale } = s;
  const skipped = textAttribute(update, 'skipped_version');
  if (update.state === 'off' && skipped && skipped === update.attributes.latest_version) return skipped;
  if (!update.attributes.in_progress) return stateText(s, update);
  const percent = numberAttribute(update, 'update_percentage');
  if (percent === undefined || !supports(update, REPORTS_PROGRESS)) return locale.t('entity.installing');
  const digits = numberText(locale, percent, numberAttribute(update, 'display_precision'));
  return locale.t('entity.installingProgress', { progress: quantity(locale, digits, '%').text });
}
