import { registerRootComponent } from 'expo';
import { onWidgetEvent } from '@/platform/widgets';
import { restoreDemoToken } from '@/screens/accounts/demo-account';
import { RouterRoot } from '@/screens/roots/RouterRoot';
import { isStorageNewer } from '@/screens/roots/storage-check';
import { forgetLostPictures } from '@/snapshot/resources/picture-store';
import { handleWidgetEvent } from '@/widget/handle-event';

async function restoreTab(): Promise<void> {
  if (isStorageNewer()) return;
  forgetLostPictures();
  await restoreDemoToken();
}

void restoreTab().then(() => {
  onWidgetEvent(handleWidgetEvent);
  registerRootComponent(RouterRoot);
});
