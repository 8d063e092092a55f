// Expo compiles this file alone, so the files that it imports need a loader.
import 'tsx/cjs';
import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { withBuildMemory } from './with-build-memory';
import { withConfigurationActivity } from './with-configuration-activity';
import { withCoverScreen } from './with-cover-screen';
import { withHomeNetwork } from './with-home-network';
import { withLiveService } from './with-live-service';
import { withLoadingLayout } from './with-loading-layout';
import { withNoBackup } from './with-no-backup';
import { withPatchedLibraries } from './with-patched-libraries';
import { withPlainStart } from './with-plain-start';
import { withQuietWebView } from './with-quiet-web-view';
import { withWidgetLabels } from './with-widget-labels';
import { withWidgetProviders } from './with-widget-providers';

const withAndroidApp: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Changes to the manifest run from last to first, and these three amend what the providers add.
    withLiveService,
    withCoverScreen,
    withConfigurationActivity,
    withWidgetProviders,
    withWidgetLabels,
    withLoadingLayout,
    withHomeNetwork,
    withNoBackup,
    withQuietWebView,
    withPlainStart,
    withBuildMemory,
    withPatchedLibraries,
  ]);

export default withAndroidApp;
