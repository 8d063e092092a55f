import type { ReactElement } from 'react';
import { resizeWidget } from '@/platform/browser/launcher';
import { fitted, sizePresets } from '@/platform/browser/widget-sizes';
import type { PlacedWidget } from '@/platform/widget-types';
import { useTranslate } from '../use-records';

type Preset = keyof typeof sizePresets;

export function SizePicker({ widget }: { widget: PlacedWidget }): ReactElement {
  const t = useTranslate();
  return (
    <select
      aria-label={t('app.home.size')}
      value=""
      onChange={({ target }) => resizeWidget(widget, fitted(sizePresets[target.value as Preset]))}
    >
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
