import type { ConfigPlugin } from 'expo/config-plugins';
import { withApplication } from './manifest';
import { withXmlResources } from './resources';

const NETWORK_SECURITY = `
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>`;

/** Home servers use plain http or their owner's own CA, both of which a release build would refuse. */
export const withHomeNetwork: ConfigPlugin = (config) =>
  withApplication(
    withXmlResources(config, () => ({ 'xml/network_security_config.xml': NETWORK_SECURITY })),
    ({ $ }) => void ($['android:networkSecurityConfig'] = '@xml/network_security_config'),
  );
