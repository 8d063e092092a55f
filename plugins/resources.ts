import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const XML_HEADER = '<?xml version="1.0" encoding="utf-8"?>\n';

export const resourceFolder = (androidRoot: string): string => path.join(androidRoot, 'app/src/main/res');

/** Writes whole XML files, by their path under `res`, after every other plugin has written its own. */
export const withXmlResources: ConfigPlugin<(projectRoot: string) => Record<string, string>> = (
  config,
  files,
) =>
  withFinalizedMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      for (const [name, xml] of Object.entries(files(projectRoot))) {
        const file = path.join(resourceFolder(platformProjectRoot), name);
        mkdirSync(path.dirname(file), { recursive: true });
        writeFileSync(file, `${XML_HEADER}${xml.trim()}\n`);
      }
      return mod;
    },
  ]);
