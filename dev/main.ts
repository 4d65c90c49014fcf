import {createElement} from 'react';
import {createRoot} from 'react-dom/client';

import {loadFonts} from './fonts';

// A wide window shows the frame, whose iframe loads this page again at phone size.
const MIN_FRAME_WINDOW_WIDTH = 760;

async function renderPreview(container: HTMLElement): Promise<void> {
  const [{default: Root}] = await Promise.all([
    window.innerWidth >= MIN_FRAME_WINDOW_WIDTH
      ? import('./frame/Frame')
      : import('./BrowserApp'),
    loadFonts(),
  ]);
  createRoot(container).render(createElement(Root));
}

void renderPreview(document.getElementById('root')!);
