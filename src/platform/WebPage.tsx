import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { WebView } from 'react-native-webview';

export interface WebPageHandle {
  /** Runs in the main frame. */
  run(script: string): void;
  /** False if the page has nothing to go back to. */
  goBack(): boolean;
}

interface WebPageProps {
  ref?: Ref<WebPageHandle>;
  url: string;
  /** Android sends them with the first request only. */
  headers?: Record<string, string>;
  origins: string[];
  script: string;
  background: string;
  /** Asked before the main frame goes anywhere. */
  shouldLoad: (url: string) => boolean;
  /** The main frame is at this address, even if `shouldLoad` answered too late. */
  onArrive?: (url: string) => void;
  onOpenWindow: (url: string) => void;
  onMessage?: (data: string, sourceUrl: string) => void;
  onFailed: (detail: string) => void;
}

/** The library would itself open any address that is not on this list. */
const ASK_ABOUT_ALL = ['*'];

/** A web view that contacts only `origins`. That, and the early script, rest on our patch of the library. */
export function WebPage({
  ref,
  url,
  headers,
  origins,
  script,
  background,
  ...on
}: WebPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const canGoBack = useRef(false);
  // A new source would load the first page again.
  const [source] = useState({ uri: url, headers });
  useImperativeHandle(ref, () => ({
    run: (code) => view.current?.injectJavaScript(code),
    goBack() {
      if (canGoBack.current) view.current?.goBack();
      return canGoBack.current;
    },
  }));
  return (
    <WebView
      ref={view}
      source={source}
      style={{ backgroundColor: background }}
      originWhitelist={ASK_ABOUT_ALL}
      injectedJavaScriptObject={origins}
      injectedJavaScriptBeforeContentLoaded={script}
      injectedJavaScript={script}
      thirdPartyCookiesEnabled={false}
      mediaPlaybackRequiresUserAction={false}
      allowsFullscreenVideo
      onShouldStartLoadWithRequest={(request) => on.shouldLoad(request.url)}
      onNavigationStateChange={(state) => {
        canGoBack.current = state.canGoBack;
        on.onArrive?.(state.url);
      }}
      onOpenWindow={({ nativeEvent }) => on.onOpenWindow(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => on.onMessage?.(nativeEvent.data, nativeEvent.url)}
      onError={({ nativeEvent }) => on.onFailed(nativeEvent.description)}
      onRenderProcessGone={() => on.onFailed('')}
    />
  );
}
