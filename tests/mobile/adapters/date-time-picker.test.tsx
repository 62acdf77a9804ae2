import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { createNativeAdapters } from '@serambi/mobile/src/adapters/create-native-adapters';
import { AdaptersContext } from '@serambi/mobile/src/common/adapters-context';
import { UiProviders } from '@serambi/mobile/src/features/navigation/ui-providers';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const PICKED_VALUE = new Date('2027-01-09T01:00:00Z');

test('a date and time are picked in Singapore time', async () => {
  const adapters = createNativeAdapters({ serverUrl: 'https://api.test' });
  const onConfirm = jest.fn();
  render(
    <AdaptersContext value={adapters}>
      <UiProviders>
        <adapters.DateTimePicker
          mode="datetime"
          title="Starts"
          value={new Date(0)}
          onConfirm={onConfirm}
        />
      </UiProviders>
    </AdaptersContext>,
  );

  const { nativePicker, expectedModes } = Platform.select({
    ios: { nativePicker: NativeDateTimePicker, expectedModes: ['datetime'] },
    android: { nativePicker: DateTimePickerAndroid.open, expectedModes: ['date', 'time'] },
  });
  await waitFor(() => expect(nativePicker).toHaveBeenCalled(), { timeout: 60_000 });
  for (const mode of expectedModes) {
    const [props] = nativePicker.mock.lastCall;
    expect(props).toMatchObject({ mode, timeZoneName: 'Asia/Singapore' });
    act(() => props.onValueChange({}, PICKED_VALUE));
  }
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  expect(onConfirm.mock.calls).toEqual([[PICKED_VALUE]]);
});
