import type { ReactNode } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';
import type { WebViewProps } from '../PlatformComponents';

export function WebView({ uri, onLoad, onError }: WebViewProps): ReactNode {
  return (
    <NativeWebView
      source={{ uri }}
      onLoad={onLoad}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
