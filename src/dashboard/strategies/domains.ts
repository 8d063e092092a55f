import type { Environment } from '@/entities/environment';
import type { Listed } from '@/entities/inventory';
import { capitalised } from '@/entities/words';
import { lookUp } from '@/look-up';
import { domainTitles } from '@/snapshot/resources/domain-titles';
import { serverLanguage } from '@/snapshot/resources/translations';

const setOf = (domains: string): Set<string> => new Set(domains.split(' '));

export const ASSIST_DOMAINS = setOf('assist_satellite conversation stt tts');
export const READ_ONLY_DOMAINS = setOf('sensor binary_sensor calendar camera device_tracker image weather');
export const HELPER_DOMAINS = setOf(
  'input_boolean input_button input_text input_number input_datetime input_select counter timer schedule',
);
const BACKSTAGE_DOMAINS = setOf(
  'ai_task automation configurator device_tracker event geo_location notify persistent_notification script sun tag todo zone',
);

/** Part of the server's own workings, which lists of everything leave out. */
export function isBackstage({ domain, platform }: Listed): boolean {
  const isOfServer = platform === 'backup' || platform === 'mobile_app';
  return isOfServer || BACKSTAGE_DOMAINS.has(domain) || ASSIST_DOMAINS.has(domain);
}

export function domainTitle({ home, locale }: Environment, domain: string): string {
  return (
    lookUp(home.read(domainTitles(serverLanguage(locale))) ?? {}, domain) ??
    capitalised(domain.replace(/_/g, ' '))
  );
}
