import which from 'which';

const EXECUTABLE_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const DISABLED_FEATURES = [
  'Translate',
  'WebRtcHideLocalIpsWithMdns',
  // With these, each context starts renderers that no page uses.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // Chromium reads only the last --disable-features, so these repeat Playwright's own.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const CHROMIUM_FLAGS = [
  '--use-fake-device-for-media-stream=fps=10',
  '--autoplay-policy=no-user-gesture-required',
  '--allow-loopback-in-peer-connection',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-background-networking',
  '--disable-gpu',
  // A test's page closes before optimized code pays off, and stack traces would parse code twice.
  '--js-flags=--no-maglev --no-opt --no-enable-lazy-source-positions',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_CANDIDATES;
  const path = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (path) return path;
  throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
}

export function createLaunchOptions(extraFlags = []) {
  return { executablePath: findChromium(), args: [...CHROMIUM_FLAGS, ...extraFlags] };
}
