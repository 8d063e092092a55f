import type { ConfigPlugin } from 'expo/config-plugins';
import { darkTheme, lightTheme, type Theme } from '../src/scene/theme';
import { withXmlResources } from './resources';
import { label } from './with-widget-labels';

const ANDROID = 'xmlns:android="http://schemas.android.com/apk/res/android"';

const LAYOUT = `
<TextView ${ANDROID}
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_ground"
  android:gravity="center"
  android:text="${label('loading')}"
  android:textColor="@color/widget_text" />`;

const GROUND = `
<shape ${ANDROID}>
  <corners android:radius="20dp" />
  <solid android:color="@color/widget_ground" />
</shape>`;

const colors = ({ background, secondaryText }: Theme): string => `
<resources>
  <color name="widget_ground">${background}</color>
  <color name="widget_text">${secondaryText}</color>
</resources>`;

/** What the launcher shows until the first draw, as after a reboot. The library's own layout is invisible. */
export const withLoadingLayout: ConfigPlugin = (config) =>
  withXmlResources(config, () => ({
    'layout/widget_loading.xml': LAYOUT,
    'drawable/widget_ground.xml': GROUND,
    'values/widget_colors.xml': colors(lightTheme),
    'values-night/widget_colors.xml': colors(darkTheme),
  }));
