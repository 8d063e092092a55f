import { numberAttribute, supports, textAttribute, type EntityState } from '@/home-assistant/entity';
import type { Environment } from './environment';
import { numberText, quantity } from './quantity';
import { stateText } from './state-text';

const REPORTS_PROGRESS = 4;

export function installStatus(env: Environment, update: EntityState): string {
  const { locale } = env;
  const skipped = textAttribute(update, 'skipped_version');
  if (update.state === 'off' && skipped && skipped === update.attributes.latest_version) return skipped;
  if (!update.attributes.in_progress) return stateText(env, update);
  const percent = numberAttribute(update, 'update_percentage');
  if (percent === undefined || !supports(update, REPORTS_PROGRESS)) return locale.t('entity.installing');
  const digits = numberText(locale, percent, numberAttribute(update, 'display_precision'));
  return locale.t('entity.installingProgress', { progress: quantity(locale, digits, '%').text });
}
