import { createRoot } from 'react-dom/client';

import { DevPanel } from './dev-panel';
import type { Preview } from '../preview/create-preview';
import { SystemLayer } from '../system-ui/system-layer';

/** Renders into a separate React root, so the app's tree is the same as on a phone. */
export function renderPreviewTools(preview: Preview): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <div className="preview-tools">
      <SystemLayer services={preview.services} />
      <DevPanel preview={preview} />
    </div>,
  );
}
