/** Resolves with whether the native call succeeded. The cause of a failure is of no use to the user. */
export function attemptNativeCall(call: Promise<unknown>): Promise<boolean> {
  return call.then(
    () => true,
    () => false,
  );
}
