import { expect, onTestFinished, test, vi } from 'vitest';
import { formatDate } from './format';
import { createLocale } from './locale';

test.each([
  ['ar-SA', '١٥ يناير ٢٠٢٧'],
  ['en-TH', 'January 15, 2027'],
])('dates in %s are Gregorian, though Android takes the calendar from the region', (tag, date) => {
  const { DateTimeFormat } = Intl;
  const android = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (asked, options) {
    const calendar = { SA: 'islamic-umalqura', TH: 'buddhist' }[new Intl.Locale(asked).region];
    return new DateTimeFormat(asked, { ...options, calendar });
  });
  onTestFinished(() => android.mockRestore());
  const locale = createLocale('system', { tags: [tag], hour12: false, timeZone: 'UTC' });
  expect(formatDate(locale, Date.UTC(2027, 0, 15), { day: 'numeric', month: 'long', year: 'numeric' })).toBe(
    date,
  );
});
