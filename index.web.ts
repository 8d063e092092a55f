import { registerRootComponent } from 'expo';
import { onWidgetEvent } from '@/platform/widgets';
import { restoreDemoToken } from '@/screens/accounts/demo-account';
import { RouterRoot } from '@/screens/roots/RouterRoot';
import { forgetLostPictures } from '@/snapshot/resources/picture-store';
import { handleWidgetEvent } from '@/widget/handle-event';

forgetLostPictures();
void restoreDemoToken().then(() => {
  onWidgetEvent(handleWidgetEvent);
  registerRootComponent(RouterRoot);
});
