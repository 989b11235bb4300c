import '@expo/metro-runtime';
import './preview/preview.css';
import './preview/switch.css';

import { registerApp } from '../src/register-app';
import { renderPreviewTools } from './dev-panel/render-preview-tools';
import { createPreview } from './preview/create-preview';
import { installWebPolyfills } from './preview/install-web-polyfills';
import { simulatePhoneDisplay } from './preview/phone-display';

async function startPreview(): Promise<void> {
  installWebPolyfills();
  simulatePhoneDisplay();
  const preview = await createPreview();
  // Browser tests drive the fakes through this global.
  Object.assign(window, { preview });
  registerApp(preview.services);
  renderPreviewTools(preview);
}

void startPreview();
