import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';
import { PreviewDevice } from './PreviewDevice';

const device = new PreviewDevice();
window.previewDevice = device;

// `?sharedText=` starts the app as the share sheet would.
const sharedText = new URLSearchParams(location.search).get('sharedText');
if (sharedText) {
  device.shareText(sharedText);
  history.replaceState(null, '', location.pathname);
}

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices(device)} />,
);
