import { useEffect, useState, type ReactElement } from 'react';
import { Image, TurboModuleRegistry, type TurboModule } from 'react-native';
import type { WidgetTree } from './widget-types';

interface NativePreview extends TurboModule {
  createPreview(tree: WidgetTree, width: number, height: number): Promise<{ base64Image: string }>;
}

export interface TreePreviewProps {
  tree: WidgetTree;
  /** The widget's own size, in dp. */
  width: number;
  height: number;
  scale: number;
  onError: (error: Error) => void;
}

/** A widget as a picture that takes no taps, drawn by the Java that draws it on the launcher. */
export function TreePreview({ tree, width, height, scale, onError }: TreePreviewProps): ReactElement {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    let isCurrent = true;
    TurboModuleRegistry.getEnforcing<NativePreview>('AndroidWidget')
      .createPreview(tree, width, height)
      .then(({ base64Image }) => isCurrent && setUri(`data:image/png;base64,${base64Image}`), onError);
    return () => void (isCurrent = false);
  }, [tree, width, height, onError]);
  const size = { width: width * scale, height: height * scale };
  return <Image source={uri ? { uri } : undefined} fadeDuration={0} style={size} />;
}
