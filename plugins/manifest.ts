import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

export type Application = AndroidConfig.Manifest.ManifestApplication;

/** Changes the manifest's `application` element in place. */
export const withApplication: ConfigPlugin<(application: Application) => void> = (config, change) =>
  withAndroidManifest(config, (mod) => {
    change(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults));
    return mod;
  });

/** The activity or receiver of this name. */
export function component<T extends { $: { 'android:name': string } }>(
  all: T[] | undefined,
  name: string,
): T {
  const found = all?.find((each) => each.$['android:name'] === name);
  if (!found) throw new Error(`The manifest has no ${name}. List this plugin before the one that adds it.`);
  return found;
}
