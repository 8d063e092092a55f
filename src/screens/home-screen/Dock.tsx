import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { placeWidget, startConfiguring } from '@/platform/browser/launcher';
import { COVER_SIZE, fitted } from '@/platform/browser/widget-sizes';
import { useIsDark } from '@/platform/color-scheme';
import { setDark } from '@/platform/color-scheme.web';
import { turnScreen } from '@/platform/live-service.web';
import { requestPinWidget } from '@/platform/widgets';
import { useTranslate } from '../use-records';
import { Glyph, type GlyphName } from './Glyph';

function addCoverTile(): void {
  startConfiguring(placeWidget(fitted(COVER_SIZE), 'cover'), true);
}

export function Dock({ inert, isScreenOn }: { inert: boolean; isScreenOn: boolean }): ReactElement {
  const t = useTranslate();
  const dark = useIsDark();
  const items: [icon: GlyphName, label: string, act: () => unknown][] = [
    ['home-variant-outline', t('app.home.openApp'), () => router.push('/')],
    ['view-grid-plus-outline', t('app.home.addWidget'), requestPinWidget],
    ['cellphone-screenshot', t('app.widgets.surface.cover'), addCoverTile],
    dark
      ? ['white-balance-sunny', t('app.home.light'), () => setDark(false)]
      : ['weather-night', t('app.home.dark'), () => setDark(true)],
    ['power', t(isScreenOn ? 'app.home.screenOff' : 'app.home.screenOn'), () => turnScreen(!isScreenOn)],
  ];
  return (
    <nav className="dock" inert={inert}>
      {items.map(([icon, label, act], position) => (
        <button key={position} type="button" disabled={!isScreenOn && icon !== 'power'} onClick={act}>
          <span className="dock-icon">
            <Glyph name={icon} size={26} />
          </span>
          {label}
        </button>
      ))}
    </nav>
  );
}
