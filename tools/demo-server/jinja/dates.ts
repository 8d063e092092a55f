import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import { DAY, HOUR, MINUTE } from '@/time';
import { Float, numberOf, orDefault, str, type Callable } from './python';

dayjs.extend(customParseFormat);

const DIRECTIVES: Record<string, string> = {
  a: 'ddd', A: 'dddd', b: 'MMM', B: 'MMMM', d: 'DD', '-d': 'D', H: 'HH', '-H': 'H', I: 'hh', '-I': 'h', m: 'MM',
  '-m': 'M', M: 'mm', p: 'A', S: 'ss', w: 'd', y: 'YY', Y: 'YYYY', z: 'ZZ', e: 'D', X: 'HH:mm:ss', '%': '%',
}; // prettier-ignore

function strftime(time: number, format: string): string {
  return format.replace(/%(-?.)/g, (whole, code: string) =>
    DIRECTIVES[code] ? dayjs(time).format(DIRECTIVES[code]) : whole,
  );
}

/** Python's `timedelta`. */
export class Duration {
  constructor(private readonly ms: number) {}
  valueOf(): number {
    return this.ms;
  }
  toString(): string {
    const days = Math.floor(this.ms / DAY);
    const clock = new Date(this.ms - days * DAY).toISOString().slice(11, 19).replace(/^0/, '');
    return days === 0 ? clock : `${days} day${Math.abs(days) === 1 ? '' : 's'}, ${clock}`;
  }
  members(): Record<string, unknown> {
    const days = Math.floor(this.ms / DAY);
    return {
      days,
      seconds: Math.floor((this.ms - days * DAY) / 1000),
      total_seconds: () => new Float(this.ms / 1000),
    };
  }
}

/** Python's `datetime` or `date`, always in the home's time zone. */
export class Moment {
  constructor(
    private readonly ms: number,
    private readonly isDate: boolean = false,
  ) {}
  valueOf(): number {
    return this.ms;
  }
  toString(): string {
    return dayjs(this.ms).format(this.isDate ? 'YYYY-MM-DD' : 'YYYY-MM-DD HH:mm:ssZ');
  }
  members(): Record<string, unknown> {
    const at = dayjs(this.ms);
    const date = { year: at.year(), month: at.month() + 1, day: at.date() };
    const own = { ...date, hour: at.hour(), minute: at.minute(), second: at.second() };
    const methods: Record<string, Callable> = {
      strftime: ([format]) => strftime(this.ms, str(format)),
      timestamp: () => new Float(this.ms / 1000),
      isoformat: () => at.format(),
      weekday: () => (at.day() + 6) % 7,
      isoweekday: () => at.day() || 7,
      astimezone: () => this,
      date: () => new Moment(at.startOf('day').valueOf(), true),
      replace: (_, fields) => {
        const {
          year,
          month,
          day,
          hour,
          minute,
          second,
          microsecond = at.millisecond() * 1000,
        } = { ...own, ...fields } as Record<string, unknown>;
        const whole = [year, Number(month) - 1, day, hour, minute, second].map(Number) as [number, number];
        return new Moment(new Date(...whole).getTime() + Number(microsecond) / 1000, this.isDate);
      },
    };
    return { ...own, ...methods };
  }
}

/** Undefined unless the left side is a date or a duration. */
export function operateOnTimes(operator: string, left: unknown, right: unknown): unknown {
  if (!(left instanceof Moment || left instanceof Duration)) return undefined;
  const [one, other] = [Number(left), Number(right)];
  const Result = left instanceof Moment !== right instanceof Moment ? Moment : Duration;
  return {
    '+': new Result(one + other),
    '-': new Result(one - other),
    '<': one < other,
    '<=': one <= other,
    '>': one > other,
    '>=': one >= other,
    '==': one === other,
    '!=': one !== other,
  }[operator];
}

/** NaN for what is no time. A number counts seconds. */
function timeOf(value: unknown): number {
  if (value instanceof Moment) return Number(value);
  return /^\d{4}-\d\d-\d\d/.test(str(value)) ? dayjs(str(value)).valueOf() : 1000 * numberOf(value);
}

const UNITS: [string, number][] = [
  ['year', 365 * DAY],
  ['month', 30 * DAY],
  ['day', DAY],
  ['hour', HOUR],
  ['minute', MINUTE],
];

function spanInWords(ms: number): string {
  const [unit, size] = UNITS.find(([, length]) => ms >= length) ?? ['second', 1000];
  const count = Math.round(ms / size);
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

/** A function of one time, whose argument at `defaultAt` is given back for bad input. */
const ofTime =
  (convert: (time: number, rest: unknown[]) => unknown, defaultAt: number = 1): Callable =>
  (positional, keywords) => {
    const time = timeOf(positional[0]);
    if (Number.isNaN(time)) return orDefault(keywords.default ?? positional[defaultAt], positional[0]);
    return convert(time, positional.slice(1));
  };

export function dateFunctions(now: () => number): Record<string, Callable> {
  const since: Callable = ([value]) => (value instanceof Moment ? spanInWords(now() - Number(value)) : value);
  return {
    now: () => new Moment(now()),
    utcnow: () => new Moment(now()),
    today_at: ([clock = '00:00']) =>
      new Moment(dayjs(`${dayjs(now()).format('YYYY-MM-DD')} ${str(clock)}`).valueOf()),
    timedelta: ([days = 0], keywords) => {
      const sizes = { weeks: 7 * DAY, days: DAY, hours: HOUR, minutes: MINUTE, seconds: 1000 };
      const parts = Object.entries(sizes).map(([unit, size]) => Number(keywords[unit] ?? 0) * size);
      return new Duration(parts.reduce((total, part) => total + part, Number(days) * DAY));
    },
    as_datetime: ([value, fallback = null]) =>
      Number.isNaN(timeOf(value)) ? fallback : new Moment(timeOf(value)),
    strptime: ([value, format, fallback], keywords) => {
      const parsed = dayjs(
        str(value),
        str(format).replace(/%(-?.)/g, (_, code: string) => DIRECTIVES[code] ?? ''),
      );
      return parsed.isValid() ? new Moment(parsed.valueOf()) : orDefault(keywords.default ?? fallback, value);
    },
    as_local: ([value]) => value,
    as_timestamp: ofTime((time) => new Float(time / 1000)),
    timestamp_local: ofTime((time) => dayjs(time).format()),
    timestamp_custom: ofTime((time, [format = '%Y-%m-%d %H:%M:%S', isLocal = true]) => {
      const shift = isLocal ? 0 : new Date(time).getTimezoneOffset() * MINUTE;
      return strftime(time + shift, str(format));
    }, 3),
    relative_time: since,
    time_since: since,
    time_until: ([value]) => (value instanceof Moment ? spanInWords(Number(value) - now()) : value),
  };
}
