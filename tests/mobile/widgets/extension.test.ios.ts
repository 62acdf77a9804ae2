import { readFileSync } from 'node:fs';
import { ExtensionStorage } from '@bacons/apple-targets';
import { API_BASE_PATH, SERVER_TIME_HEADER } from '@serambi/contracts/common';
import { doorKindSchema, OPEN_REQUEST_LIFETIME_MS } from '@serambi/contracts/doors';
import { palettes } from '@serambi/design-tokens';
import { createIosWidget } from '@serambi/mobile/src/adapters/widget/ios-widget';
import { getWidgetTexts } from '@serambi/mobile/src/features/widgets/runtime/widget-texts';
import createTargetConfig from '@serambi/mobile/targets/door-widget/expo-target.config';
import Constants from 'expo-constants';
import { setItemAsync } from 'expo-secure-store';

jest.mock('expo-constants', () => ({
  expoConfig: require('@serambi/mobile/app.config')({ projectRoot: 'apps/mobile' }),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

const targetConfig = createTargetConfig(Constants.expoConfig);

function readSwiftSource(fileName) {
  return readFileSync(`apps/mobile/targets/door-widget/${fileName}.swift`, 'utf8');
}

test("the app writes to the extension's keychain group and reloads its timelines", async () => {
  const widget = createIosWidget();

  await widget.storage.setItem('account', '{}');
  await widget.reloadWidgets();

  expect(setItemAsync).toHaveBeenCalledWith('account', '{}', {
    keychainService: 'widget',
    accessGroup: targetConfig.entitlements['com.apple.security.application-groups'][0],
    keychainAccessible: 'after-first-unlock',
  });
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("the extension's colours equal the design tokens", () => {
  const colors = [...readSwiftSource('Palette').matchAll(/let (\w+) = .*0x(\w{6}).*0x(\w{6})/g)];

  expect(colors).not.toEqual([]);
  expect(colors.map(([, name, light, dark]) => [name, `#${light}`, `#${dark}`])).toEqual(
    colors.map(([, name]) => [name, palettes.light[name], palettes.dark[name]]),
  );
});

test.each([
  ['WidgetStorage', `case ${doorKindSchema.options.join(', ')}\n`],
  ['WidgetStorage', `case ${Object.keys(getWidgetTexts('en').states).join(', ')}\n`],
  ['OpenRequest', `"${API_BASE_PATH.slice(1)}/doors/`],
  ['OpenRequest', `"${SERVER_TIME_HEADER}"`],
  ['OpenRequest', `lifetime: TimeInterval = ${OPEN_REQUEST_LIFETIME_MS / 1000}\n`],
])('%s.swift has the current copy of %j', (fileName, expectedSource) => {
  expect(readSwiftSource(fileName)).toContain(expectedSource);
});
