import type { ReactNode } from 'react';
import type { WebViewProps } from '../../../src/platform/PlatformComponents';

const FRAME_STYLE = { flex: 1, border: 0 };

export function WebView({ uri, onLoad }: WebViewProps): ReactNode {
  return (
    <iframe title="Web view" src={uri} onLoad={onLoad} style={FRAME_STYLE} />
  );
}
