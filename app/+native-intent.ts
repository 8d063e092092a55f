import { Linking } from 'react-native';

/**
 * The router gives Android 150 ms to name the link that opened the app, and then opens the first screen.
 * The answer queues behind a widget's drawing, which can take longer, so this waits for it.
 */
export async function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): Promise<string> {
  return (initial && (await Linking.getInitialURL().catch(() => null))) || path;
}
