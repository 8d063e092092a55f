import type { ConfigPlugin } from 'expo/config-plugins';
import { component, withApplication } from './manifest';

/** Without the main activity's settings, a rotation would empty the form and the keyboard would cover it. */
export const withConfigurationActivity: ConfigPlugin = (config) =>
  withApplication(config, ({ activity }) => {
    const main = component(activity, '.MainActivity').$;
    Object.assign(component(activity, '.WidgetConfigurationActivity').$, {
      'android:configChanges': main['android:configChanges'],
      'android:windowSoftInputMode': main['android:windowSoftInputMode'],
    });
  });
