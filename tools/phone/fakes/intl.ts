type Formatter = new (locales?: string | string[], options?: object) => object;

const NEWER_NUMBER_OPTIONS = ['roundingMode', 'roundingIncrement', 'roundingPriority', 'trailingZeroDisplay'];
const NEWER_METHODS = ['formatRange', 'formatRangeToParts'];

/** Hermes would ignore such an option and print something else, so here it throws. */
function without<T>(formatter: T, lacked: string[]): T {
  const Base = formatter as Formatter;
  class Limited extends Base {
    constructor(locales?: string | string[], options: Record<string, unknown> = {}) {
      const option = lacked.find((name) => options[name] !== undefined);
      if (option) throw new Error(`Hermes lacks the ${Base.name} option ${option}.`);
      super(locales, options);
    }
  }
  for (const name of NEWER_METHODS) Object.defineProperty(Limited.prototype, name, { value: undefined });
  // Both can be called without `new`.
  return new Proxy(Limited, { apply: (target, _this, values) => Reflect.construct(target, values) }) as T;
}

/** What Hermes has of `Intl` on Android: the 2020 edition, less what its documentation excepts. */
export const hermesIntl = (): object => ({
  Collator: Intl.Collator,
  NumberFormat: without(Intl.NumberFormat, NEWER_NUMBER_OPTIONS),
  DateTimeFormat: without(Intl.DateTimeFormat, ['dayPeriod', 'fractionalSecondDigits', 'formatMatcher']),
  getCanonicalLocales: Intl.getCanonicalLocales,
});
