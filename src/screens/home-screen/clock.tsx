import { useEffect, useState, type ReactElement } from 'react';
import { formatDate, formatTime } from '@/i18n/format';
import { currentLocale } from '@/widget/environment';
import { useRecords } from '../use-records';
import { Glyph } from './Glyph';

function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 5_000);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function StatusBar(): ReactElement {
  return (
    <div className="phone-status" aria-hidden>
      <span>{formatTime(useRecords(currentLocale), useNow())}</span>
      <Glyph name="wifi-strength-4" size={15} />
      <Glyph name="signal-cellular-3" size={15} />
      <Glyph name="battery-80" size={15} />
    </div>
  );
}

export function Clock(): ReactElement {
  const date = formatDate(useRecords(currentLocale), useNow(), {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  return <p className="phone-date">{date}</p>;
}
