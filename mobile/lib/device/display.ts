import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { attemptNativeCall } from './attempt';

export interface Display {
  /** Sets full brightness and keeps the screen on. Returns the function that undoes both. */
  keepBright: () => () => void;
}

const KEEP_AWAKE_TAG = 'bright-display';
const FULL_BRIGHTNESS = 1;

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in order. A read that overtook the previous restore would save full brightness as the user's own. */
function enqueueOperation(operation: () => Promise<void>): void {
  lastOperation = attemptNativeCall(lastOperation.then(operation));
}

/** Resolves with the function that restores the brightness. */
async function raiseBrightness(): Promise<() => Promise<void>> {
  // Android overrides the brightness of this window only. iOS changes the system's value, which has no reset.
  if (Platform.OS === 'android') {
    await setBrightnessAsync(FULL_BRIGHTNESS);
    return restoreSystemBrightnessAsync;
  }
  const previousBrightness = await getBrightnessAsync();
  await setBrightnessAsync(FULL_BRIGHTNESS);
  return () => setBrightnessAsync(previousBrightness);
}

export const display: Display = {
  keepBright() {
    let restoreBrightness: (() => Promise<void>) | undefined;
    enqueueOperation(async () => {
      restoreBrightness = await raiseBrightness();
    });
    enqueueOperation(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));

    return () => {
      enqueueOperation(async () => restoreBrightness?.());
      enqueueOperation(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
    };
  },
};
