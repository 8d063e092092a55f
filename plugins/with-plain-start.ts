import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

/** Expo's template stretches a placeholder logo over the window until the first screen is drawn. */
export const withPlainStart: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.removeStylesItem({
      xml: mod.modResults,
      parent: { name: 'Theme.App.SplashScreen' },
      name: 'android:windowBackground',
    });
    return mod;
  });
