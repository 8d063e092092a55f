import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** A release build lints every native library in one JVM, which can exhaust the template's metaspace. */
export const withBuildMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    );
    return mod;
  });
