import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';
import { withApplication } from './manifest';

const { addMetaDataItemToMainApplication } = AndroidConfig.Manifest;

/** The system's WebView would otherwise send addresses and usage figures to its maker. */
export const withQuietWebView: ConfigPlugin = (config) =>
  withApplication(config, (application) => {
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
  });
