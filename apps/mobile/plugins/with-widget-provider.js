const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

function buildProviderSource(packageName, className) {
  return `package ${packageName};

import android.app.KeyguardManager;
import android.content.Context;
import android.content.Intent;
import android.os.Bundle;

import com.reactnativeandroidwidget.RNWidgetProvider;

public class ${className} extends RNWidgetProvider {
    @Override
    public void onReceive(Context context, Intent intent) {
        Bundle data = intent.getBundleExtra("clickActionData");
        if (data != null) {
            // A manufacturer's lock screen can show a widget whatever its category.
            if (context.getSystemService(KeyguardManager.class).isDeviceLocked()) return;
            // WorkManager can delay or repeat the task, and a late task must not open a door.
            data.putDouble("tappedAtMs", System.currentTimeMillis());
            intent.putExtra("clickActionData", data);
        }
        super.onReceive(context, intent);
    }
}
`;
}

function writeProviderClass(mainDirectory, packageName, className) {
  const packageDirectory = path.join(mainDirectory, 'java', ...packageName.split('.'));
  return writeFile(
    path.join(packageDirectory, `${className}.java`),
    buildProviderSource(packageName, className),
  );
}

/** From API level 36, a home-screen widget is offered on the lock screen unless it opts out. */
async function excludeFromLockScreen(mainDirectory, widgetName) {
  const fileName = `widgetprovider_${widgetName.toLowerCase()}.xml`;
  const providerInfo = await readFile(path.join(mainDirectory, 'res/xml', fileName), 'utf8');
  const outputDirectory = path.join(mainDirectory, 'res/xml-v36');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, fileName),
    providerInfo.replace('"home_screen"', '"home_screen|not_keyguard"'),
  );
}

/**
 * Completes the provider that react-native-android-widget generates in the app, so that a tap
 * needs an unlocked phone and carries its time.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ widgetName: string }>}
 */
module.exports = (config, { widgetName }) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const mainDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
      await writeProviderClass(mainDirectory, `${modConfig.android.package}.widget`, widgetName);
      await excludeFromLockScreen(mainDirectory, widgetName);
      return modConfig;
    },
  ]);
