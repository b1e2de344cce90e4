import { createUserStore } from './createUserStore';

/** Outlives the camera, which is unmounted between one parcel and the next. */
export const useTorchStore = createUserStore({ isTorchOn: false });

export function setTorch(isTorchOn: boolean): void {
  useTorchStore.setState({ isTorchOn });
}
