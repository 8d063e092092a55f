import { crypto } from './crypto';
import { expo } from './expo';
import type { Fake } from './fake';
import { fetch } from './fetch';
import { fileSystem } from './file-system';
import { imageManipulator } from './image-manipulator';
import { localization } from './localization';
import { mmkv } from './mmkv';
import { network } from './network';
import { reactNative } from './react-native';
import { runtime } from './runtime';
import { secureStore } from './secure-store';
import { webSocket } from './web-socket';

/** Only native code is faked. A new native module takes one file and one line here. */
export const fakeModules: Record<string, Fake | undefined> = {
  expo,
  'expo/fetch': fetch,
  'expo-crypto': crypto,
  'expo-file-system': fileSystem,
  'expo-image-manipulator': imageManipulator,
  'expo-localization': localization,
  'expo-network': network,
  'expo-secure-store': secureStore,
  'react-native': reactNative,
  'react-native-mmkv': mmkv,
};

export const fakeGlobals: Fake = (process) => ({
  ...runtime(process),
  ...fetch(process),
  ...webSocket(process),
});
