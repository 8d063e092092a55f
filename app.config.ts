import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { version } from './package.json';

const name = 'Dashboard Widget';

const widgets: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
    './node_modules/@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf',
    './node_modules/@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf',
    './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
  ],
  widgets: [
    {
      name: 'Dashboard',
      label: name,
      minWidth: '180dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 4,
      resizeMode: 'horizontal|vertical',
      widgetFeatures: 'reconfigurable',
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const config: ExpoConfig = {
  name,
  slug: 'dashboard-widget',
  version,
  scheme: 'hawidget',
  platforms: ['android', 'web'],
  userInterfaceStyle: 'automatic',
  android: { package: 'app.hawidget.dashboard', allowBackup: false },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['react-native-android-widget', widgets],
  ],
};

export default config;
