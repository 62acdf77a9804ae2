import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const require = createRequire(import.meta.url);
const withAndroidWidgets = require('react-native-android-widget/app.plugin').default;
const withWidgetProvider = require('./with-widget-provider');

test('the provider stays off the lock screen, drops a locked tap and times any other', async () => {
  const projectRoot = await mkdtemp(join(tmpdir(), 'serambi-widget-'));
  const workingDirectory = process.cwd();
  // The library's plugin writes relative to the working directory.
  process.chdir(projectRoot);
  onTestFinished(() => {
    process.chdir(workingDirectory);
    return rm(projectRoot, { recursive: true });
  });
  const platformProjectRoot = join(projectRoot, 'android');
  const readOutput = (path) => readFile(join(platformProjectRoot, 'app/src/main', path), 'utf8');
  const appConfig = { android: { package: 'sg.example' }, _internal: { projectRoot } };
  const config = withWidgetProvider(
    withAndroidWidgets(appConfig, { widgets: [{ name: 'Door' }] }),
    {
      widgetName: 'Door',
    },
  );

  for (const modName of ['dangerous', 'finalized']) {
    await config.mods.android[modName]({
      ...config,
      modRequest: { projectRoot, platformProjectRoot },
    });
  }

  expect(await readOutput('res/xml-v36/widgetprovider_door.xml')).toContain(
    'android:widgetCategory="home_screen|not_keyguard"',
  );
  expect(await readOutput('java/sg/example/widget/Door.java')).toMatch(
    /^package sg\.example\.widget;.*class Door .*isDeviceLocked\(\)\) return;.*"tappedAtMs".*super\.onReceive/s,
  );
});
