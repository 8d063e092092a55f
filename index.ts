// Android starts this file for every widget task too. Metro's inline requires put off each import until
// it is used, so the screens are named only inside components and load only when one is shown.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { registerWidgetConfigurationScreen } from 'react-native-android-widget/src/api/register-widget-configuration-screen';
import { BUILT_IN_DEMO_URL } from '@/demo/address';
import { builtInHome } from '@/demo/in-process';
import { localServers } from '@/home-assistant/local-server';
import { onWidgetEvent } from '@/platform/widgets';
import { ConfigurationRoot } from '@/screens/roots/ConfigurationRoot';
import { RouterRoot } from '@/screens/roots/RouterRoot';
import { handleWidgetEvent } from '@/widget/handle-event';
import { serveLiveWidgets } from '@/widget/live/service';

localServers.set(BUILT_IN_DEMO_URL, () => builtInHome());
onWidgetEvent(handleWidgetEvent);
serveLiveWidgets();
registerWidgetConfigurationScreen((props) => createElement(ConfigurationRoot, props));
registerRootComponent(() => createElement(RouterRoot));
