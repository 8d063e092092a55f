import type { ConfigPlugin } from 'expo/config-plugins';
import { providerNames } from '../src/platform/widget-types';
import { component, withApplication } from './manifest';
import { withXmlResources } from './resources';

const SAMSUNG_PROVIDER = 'com.samsung.android.appwidget.provider';

interface MetaData {
  $: Record<string, string>;
}

/** Offers the cover tile to the cover screen of Samsung's flip phones. */
export const withCoverScreen: ConfigPlugin = (config) =>
  withApplication(
    withXmlResources(config, () => ({
      'xml/samsung_cover_widget.xml': '<samsung-appwidget-provider display="sub_screen" />',
    })),
    (application) => {
      const receiver = component(application.receiver, `.widget.${providerNames.cover}`);
      // The library writes a lone element where a manifest that has been read back has a list.
      const present = [(receiver as { 'meta-data'?: MetaData | MetaData[] })['meta-data'] ?? []].flat();
      Object.assign(receiver, {
        'meta-data': [
          ...present.filter(({ $ }) => $['android:name'] !== SAMSUNG_PROVIDER),
          { $: { 'android:name': SAMSUNG_PROVIDER, 'android:resource': '@xml/samsung_cover_widget' } },
        ],
      });
    },
  );
