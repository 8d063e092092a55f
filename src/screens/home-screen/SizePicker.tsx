import type { ChangeEvent, ReactElement } from 'react';
import { resizeWidget } from '@/platform/browser/launcher';
import { fitted, sizePresets } from '@/platform/browser/widget-sizes';
import type { PlacedWidget } from '@/platform/widget-types';
import { useTranslate } from '../use-records';

type Preset = keyof typeof sizePresets;

export function SizePicker({ widget }: { widget: PlacedWidget }): ReactElement {
  const t = useTranslate();

  function pick({ target }: ChangeEvent<HTMLSelectElement>): void {
    resizeWidget(widget, fitted(sizePresets[target.value as Preset]));
    // A taller widget would push this picker under the dock.
    requestAnimationFrame(() => target.scrollIntoView({ block: 'nearest' }));
  }

  return (
    <select aria-label={t('app.home.size')} value="" onChange={pick}>
      <option value="" disabled>
        {t('app.home.dimensions', { width: widget.width, height: widget.height })}
      </option>
      {(Object.keys(sizePresets) as Preset[]).map((preset) => (
        <option key={preset} value={preset}>
          {t(`app.home.presets.${preset}`)}
        </option>
      ))}
    </select>
  );
}
