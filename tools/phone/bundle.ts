import path from 'node:path';
import { keptBundle } from '../bundle/kept-bundle.cjs';
import { fakeModules } from './fakes';

const bundles = new Map<string, Promise<string>>();

/** An entry file and all it imports as one CommonJS text, resolved as Metro does for Android. Built once. */
export function bundleOf(entry: string): Promise<string> {
  const bundle = bundles.get(entry) ?? buildBundle(entry);
  bundles.set(entry, bundle);
  return bundle;
}

function buildBundle(entry: string): Promise<string> {
  return keptBundle(
    {
      entryPoints: [entry],
      absWorkingDir: path.join(__dirname, '../..'),
      format: 'cjs',
      platform: 'neutral',
      jsx: 'automatic',
      mainFields: ['react-native', 'browser', 'module', 'main'],
      conditions: ['react-native', 'browser'],
      resolveExtensions: ['.android.ts', '.native.ts', '.ts', '.tsx', '.js', '.json'],
      // An Expo module without a fake is left out too, so that loading it can say what is missing.
      external: [...Object.keys(fakeModules), 'expo', 'expo-*'],
      define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    },
    __filename,
  );
}
