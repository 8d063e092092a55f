import type { ReactElement } from 'react';
import { HouseDrawing } from '../parts/HouseDrawing';
import { useTranslate } from '../use-records';

const steps = ['tap', 'resize', 'connect'] as const;

export function Introduction(): ReactElement {
  const t = useTranslate();
  return (
    <aside className="introduction">
      <div className="introduction-drawing">
        <HouseDrawing />
      </div>
      <header>
        <p className="introduction-label">{t('app.name')}</p>
        <h1>{t('app.welcome.title')}</h1>
        <p>{t('app.home.about')}</p>
      </header>
      <ol>
        {steps.map((step) => (
          <li key={step}>{t(`app.home.steps.${step}`)}</li>
        ))}
      </ol>
    </aside>
  );
}
