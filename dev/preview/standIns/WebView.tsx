import type { ReactNode } from 'react';
import type { WebViewProps } from '../../../src/platform/PlatformComponents';

const FRAME_STYLE = { flex: 1, border: 0 };

export function WebView({ uri, onLoad, onError }: WebViewProps): ReactNode {
  // An iframe raises `load` after a failure too, so a second request checks that `uri` is reachable.
  function handleLoad(): void {
    fetch(uri, { mode: 'no-cors' }).then(onLoad, onError);
  }
  return (
    <iframe
      title="Web view"
      src={uri}
      onLoad={handleLoad}
      style={FRAME_STYLE}
    />
  );
}
