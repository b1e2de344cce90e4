import { act, renderHookAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useScannerField } from './useScannerField';

async function renderField({ hasScreenReader = false } = {}) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(hasScreenReader);
  return (await renderHookAsync(() => useScannerField('numeric'))).result;
}

test('remounts the input, which focuses it again, after a tap outside it', async () => {
  const field = await renderField();
  const { key, inputProps } = field.current;

  act(() => inputProps.onEndEditing());

  expect(field.current.key).not.toBe(key);
});

test('returns to the hardware scanner when the on-screen keyboard is dismissed', async () => {
  const field = await renderField();
  act(() => field.current.inputProps.onPress());

  act(() => field.current.inputProps.onEndEditing());

  expect(field.current.inputProps).toMatchObject({ autoFocus: true, inputMode: 'none' });
});

test('lets a screen reader close the keyboard', async () => {
  const field = await renderField({ hasScreenReader: true });

  expect(field.current.inputProps.onEndEditing).toBeUndefined();
});
