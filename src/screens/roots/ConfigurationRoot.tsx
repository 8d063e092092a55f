import type { ReactElement } from 'react';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { providerNames, type PlacedWidget } from '@/platform/widget-types';
import { ConfigureScreen } from '../configure/ConfigureScreen';
import { useBackButton } from '../use-back-button';
import { Providers } from './Providers';

/** The root of the Activity that the launcher opens to set up a widget. It has no router. */
export function ConfigurationRoot({ widgetInfo, setResult }: WidgetConfigurationScreenProps): ReactElement {
  const { widgetId, widgetName, width, height } = widgetInfo;
  const surface = widgetName === providerNames.cover ? 'cover' : 'home';
  const widget: PlacedWidget = { widgetId, surface, width, height };
  // Both Activities share one runtime, where the app's hidden router would take the gesture.
  useBackButton(() => setResult('cancel'));
  return (
    <Providers>
      <ConfigureScreen widget={widget} onSaved={() => setResult('ok')} onCancel={() => setResult('cancel')} />
    </Providers>
  );
}
