import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useSyncExternalStore, type CSSProperties, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { finishConfiguring, onLauncherChanged, readLauncher } from '@/platform/browser/launcher';
import { useIsDark } from '@/platform/color-scheme';
import { turnScreen } from '@/platform/live-service.web';
import { ConfigureScreen } from '../configure/ConfigureScreen';
import { usePalette } from '../theme';
import { useLiveState } from '../use-live-state';
import { useTranslate } from '../use-records';
import { Clock, StatusBar } from './clock';
import { placeDemoWidget } from './demo-widget';
import { Dock } from './Dock';
import { Introduction } from './Introduction';
import { Wallpaper } from './Wallpaper';
import { WidgetFrame } from './WidgetFrame';
import './home-screen.css';

/** The browser's stand-in for a phone's launcher. With `?demo` it starts with a demo widget placed. */
export function HomeScreen(): ReactElement {
  const t = useTranslate();
  const dark = useIsDark();
  const colors = Object.entries(usePalette()).map(([role, color]) => [`--${role}`, color]);
  const { widgets, pictures, configuring } = useSyncExternalStore(onLauncherChanged, readLauncher);
  const wantsDemo = useLocalSearchParams().demo !== undefined;
  useEffect(() => void (wantsDemo && placeDemoWidget(t('app.accounts.demoName'))), [wantsDemo, t]);
  const { isScreenOn } = useLiveState();
  // The browser's Back button works in the dark too, and the app has no switch.
  useFocusEffect(useCallback(() => () => turnScreen(true), []));

  return (
    <div className="desk" data-dark={dark} style={Object.fromEntries(colors) as CSSProperties}>
      <Introduction />
      <main
        className="phone"
        aria-label={t('app.home.title')}
        data-covered={configuring !== undefined}
        data-screen-on={isScreenOn}
      >
        <Wallpaper dark={dark} />
        <StatusBar />
        <div className="phone-widgets" inert={configuring !== undefined || !isScreenOn}>
          <Clock />
          {widgets.map((widget) => (
            <WidgetFrame
              key={widget.widgetId}
              widget={widget}
              picture={pictures[widget.widgetId]}
              isBeingPlaced={configuring?.widget.widgetId === widget.widgetId}
            />
          ))}
          {widgets.length === 0 && <p className="phone-hint">{t('app.home.empty')}</p>}
        </div>
        <Dock inert={configuring !== undefined} isScreenOn={isScreenOn} />
        {configuring && (
          <div className="phone-activity">
            <Portal.Host>
              <ConfigureScreen
                widget={configuring.widget}
                onSaved={() => finishConfiguring('ok')}
                onCancel={() => finishConfiguring('cancel')}
              />
            </Portal.Host>
          </div>
        )}
      </main>
    </div>
  );
}
