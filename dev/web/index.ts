import '@expo/metro-runtime';
import './launchParameters';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { registerApp } from '@/lib/runtime/registerApp';

import { applyLaunchOptions } from './applyLaunchOptions';
import { guardBrowserNavigation } from './browserNavigation';
import { mountDevPanel } from './panel/DevPanel';
import { createBrowserServices } from './services/createBrowserServices';
import { mountSystemUi } from './systemUi/SystemUi';
import { browserPlatformViews } from './views/platformViews';

/** Chromium keeps at most 16 WebGL contexts, and a headless one may have none, so Skia draws in software. */
async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  CanvasKit.MakeWebGLCanvasSurface = (canvas) => {
    const element = canvas as HTMLCanvasElement;
    // A canvas on a hidden screen has no size, and CanvasKit cannot create an empty surface.
    element.width ||= 1;
    element.height ||= 1;
    element.getContext('2d');
    return CanvasKit.MakeSWCanvasSurface(canvas);
  };
}

async function startPreview(): Promise<void> {
  const services = createBrowserServices();
  await Promise.all([loadSkia(), applyLaunchOptions(services)]);
  guardBrowserNavigation();
  registerApp(services, browserPlatformViews);
  mountSystemUi(services);
  mountDevPanel(services);
}

void startPreview();
