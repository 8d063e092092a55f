import type { ConnectionFault } from '@/home-assistant/errors';
import type { Locale } from '@/i18n/locale';
import type { ResourceFailure } from '@/snapshot/home';

const UNANSWERED: ConnectionFault[] = ['timeout', 'lost', 'garbled'];

/** The server's own words, unless it gave no answer. */
export function failureText({ t }: Locale, { code, message }: ResourceFailure): string {
  const fault = UNANSWERED.find((each) => each === code);
  return fault ? t(`widget.fault.${fault}`) : message;
}
