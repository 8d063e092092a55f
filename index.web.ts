import { registerRootComponent } from 'expo';
import { BUILT_IN_DEMO_URL } from '@/demo/address';
import { builtInHome } from '@/demo/in-process';
import { localServers } from '@/home-assistant/local-server';
import { onWidgetEvent } from '@/platform/widgets';
import { restoreDemoToken } from '@/screens/accounts/demo-account';
import { RouterRoot } from '@/screens/roots/RouterRoot';
import { isStorageNewer } from '@/screens/roots/storage-check';
import { forgetLostPictures } from '@/snapshot/resources/picture-store';
import { handleWidgetEvent } from '@/widget/handle-event';
import { askForService, serveLiveWidgets } from '@/widget/live/service';

async function restoreTab(): Promise<void> {
  if (isStorageNewer()) return;
  forgetLostPictures();
  await restoreDemoToken();
}

localServers.set(BUILT_IN_DEMO_URL, () => builtInHome());
void restoreTab().then(() => {
  onWidgetEvent(handleWidgetEvent);
  serveLiveWidgets();
  // Unlike Android, a page does not remember the wish.
  if (!isStorageNewer()) askForService();
  registerRootComponent(RouterRoot);
});
