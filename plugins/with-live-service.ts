import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';
import { providerNames } from '../src/platform/widget-types';
import { component, withApplication } from './manifest';

const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'RECEIVE_BOOT_COMPLETED'];
/** Android lets a foreground service start at these, without an open screen. */
const RESTARTS = ['android.intent.action.BOOT_COMPLETED', 'android.intent.action.MY_PACKAGE_REPLACED'];

const SERVICE = {
  $: {
    'android:name': 'com.reactnativeandroidwidget.RNWidgetLiveService',
    'android:exported': 'false',
    // `dataSync` would end after six hours a day.
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value':
          "Keeps the user's home-screen widgets in step with their own Home Assistant server while the screen is on",
      },
    },
  ],
} as const;

/** The service of the widget library's patch, and the broadcasts at which the providers start it again. */
export const withLiveService: ConfigPlugin = (config) => {
  const permissions = PERMISSIONS.map((name) => `android.permission.${name}`);
  return withApplication(AndroidConfig.Permissions.withPermissions(config, permissions), (application) => {
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE.$['android:name']);
    application.service = [...(others ?? []), SERVICE];
    for (const name of Object.values(providerNames)) {
      const receiver = component(application.receiver, `.widget.${name}`);
      // The first is the library's, which it writes as a lone element.
      receiver['intent-filter'] = [
        ...[receiver['intent-filter'] ?? []].flat().slice(0, 1),
        { action: RESTARTS.map((action) => ({ $: { 'android:name': action } })) },
      ];
    }
  });
};
