import { updateSettings, type AppSettings } from '@/storage/settings';
import { updateWidgets } from '../widgets/update-widgets';

/** Every setting shows in the widgets, and needs something new from the network: words or map tiles. */
export function changeSettings(change: Partial<AppSettings>): void {
  updateSettings(change);
  void updateWidgets();
}
