import path from 'node:path';
import { withFinalizedMod, withPlugins, XML, type ConfigPlugin } from 'expo/config-plugins';
import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';
import { providerNames } from '../src/platform/widget-types';
import { fontFiles } from '../tools/fonts/files';
import { resourceFolder } from './resources';
import { label } from './with-widget-labels';

interface Provider extends Widget {
  /** Attributes of `appwidget-provider` for which the library has no setting. */
  attributes: Record<string, string>;
}

const common = {
  targetCellWidth: 4,
  targetCellHeight: 4,
  resizeMode: 'horizontal|vertical',
  widgetFeatures: 'reconfigurable',
  // The backstop of the five-minute alarm, which Android cancels when the app is force-stopped.
  updatePeriodMillis: 30 * 60_000,
} as const;

const providers: Provider[] = [
  {
    ...common,
    name: providerNames.home,
    label: label('name'),
    previewImage: './assets/preview-home.png',
    // Before Android 12 these choose the first size, which is four cells each way.
    minWidth: '250dp',
    minHeight: '250dp',
    attributes: { 'android:minResizeWidth': '110dp', 'android:minResizeHeight': '48dp' },
  },
  {
    ...common,
    name: providerNames.cover,
    label: label('coverName'),
    previewImage: './assets/preview-cover.png',
    // With the category and the resize mode, this is what Samsung's cover screen asks of a widget.
    minWidth: '352dp',
    minHeight: '339dp',
    attributes: { 'android:widgetCategory': 'keyguard' },
  },
];

/** The home widget and the cover tile, with the fonts that they draw in. */
export const withWidgetProviders: ConfigPlugin = (config) => {
  const params: WithAndroidWidgetsParams = {
    fonts: Object.values(fontFiles).map((file) => `./${file}` as const),
    widgets: providers,
  };
  return withFinalizedMod(withPlugins(config, [['react-native-android-widget', params]]), [
    'android',
    async (mod) => {
      const folder = path.join(resourceFolder(mod.modRequest.platformProjectRoot), 'xml');
      for (const { name, attributes } of providers) {
        const file = path.join(folder, `widgetprovider_${name.toLowerCase()}.xml`);
        const xml = await XML.readXMLAsync({ path: file });
        Object.assign((xml['appwidget-provider'] as { $: object }).$, attributes, {
          'android:description': label('description'),
          'android:initialLayout': '@layout/widget_loading',
        });
        await XML.writeXMLAsync({ path: file, xml });
      }
      return mod;
    },
  ]);
};
