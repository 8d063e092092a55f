import { remembered } from '@/remembered';
import { MINUTE } from '@/time';

const OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;
/** A phone whose tables are no longer updated knows these only by their former names. */
const FORMER_NAMES = new Map([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

const usableNames = new Map<string, string | null>();

/** How many milliseconds a zone such as `GMT+05:30` is ahead of UTC. Hermes's Intl takes only named zones. */
export function fixedOffset(timeZone: string): number | undefined {
  const [, sign, hours, minutes = 0] = OFFSET.exec(timeZone) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE : undefined;
}

/** The name by which this phone knows a zone that a server or a config names. */
export function usableTimeZone(name: string): string | undefined {
  const find = (): string | null => [name, FORMER_NAMES.get(name) ?? name].find(isKnown) ?? null;
  return remembered(usableNames, name, find) ?? undefined;
}

function isKnown(timeZone: string): boolean {
  if (fixedOffset(timeZone) !== undefined) return true;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}
