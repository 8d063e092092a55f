import { describeParity } from './parity';

const date = (options: object = {}) => ({ type: 'date', grid_options: { columns: 12 }, ...options });

describeParity('date', {
  date: date(),
  'date styles': ['short', 'medium', 'long', 'full', 'iso'].map((date_format) => date({ date_format })),
  'date from parts': date({
    date_format: ['weekday-short', 'day-2-digit', 'separator-slash', 'month-numeric'],
  }),
  'date in another zone': date({ title: 'Kiritimati', time_zone: 'Pacific/Kiritimati' }),
  'date sizes': ['small', 'medium', 'large'].map((date_size) => ({
    type: 'date',
    date_size,
    date_format: 'short',
  })),
});
