import type { ConfigPlugin } from 'expo/config-plugins';
import { withApplication } from './manifest';
import { withXmlResources } from './resources';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES = `
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>`;

/** Since Android 12, `allowBackup="false"` no longer stops a transfer from phone to phone. */
export const withNoBackup: ConfigPlugin = (config) =>
  withApplication(
    withXmlResources(config, () => ({ 'xml/data_extraction_rules.xml': RULES })),
    ({ $ }) => void ($['android:dataExtractionRules'] = '@xml/data_extraction_rules'),
  );
