import type { Camera, PixelSize, Position } from '@cornerpost/map-tiles';
import { useCallback, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, useReducedMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, toCamera, toLiveCamera, zoomCamera, type LiveCamera } from '@/lib/map/liveCamera';

export const ZOOM_STEP_SCALE = 2;

const ANIMATION_MS = 300;
// A quadratic ease-out starts at twice its mean speed, so this distance continues the speed of the finger.
const FLING_SECONDS = ANIMATION_MS / 1000 / 2;
const MIN_FLING_PIXELS_PER_SECOND = 200;
const MAX_DOUBLE_TAP_DISTANCE = 40;

interface CameraGestures {
  /** Where the map last came to rest. */
  camera: Camera;
  /** Follows every frame of a gesture or an animation, on the UI thread. */
  liveCamera: SharedValue<LiveCamera>;
  gesture: ComposedGesture;
  animateCamera: (target: LiveCamera) => void;
}

export function useCameraGestures(getInitialCamera: () => Camera, { width, height }: PixelSize): CameraGestures {
  const [camera, setCamera] = useState(getInitialCamera);
  const liveCamera = useSharedValue(toLiveCamera(camera));
  const hasPinched = useSharedValue(false);
  const isMotionReduced = useReducedMotion();

  const commitCamera = useCallback((restingCamera: LiveCamera) => setCamera(toCamera(restingCamera)), []);

  const animateCamera = useCallback(
    (target: LiveCamera) => {
      'worklet';
      liveCamera.set(
        withTiming(target, { duration: ANIMATION_MS, easing: Easing.out(Easing.quad) }, (isFinished) => {
          // Whatever interrupts an animation commits the camera at its own end.
          if (isFinished) {
            scheduleOnRN(commitCamera, target);
          }
        }),
      );
    },
    [liveCamera, commitCamera],
  );

  const gesture = useMemo(() => {
    const getCenterOffset = (x: number, y: number): Position => {
      'worklet';
      return { x: x - width / 2, y: y - height / 2 };
    };

    const pan = Gesture.Pan()
      .withTestId('pan')
      // iOS always tracks the centre of all fingers; Android needs to be told.
      .averageTouches(true)
      .onBegin(() => hasPinched.set(false))
      .onChange(({ changeX, changeY }) => liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY })))
      .onEnd(({ velocityX, velocityY }) => {
        // Lifting the fingers of a pinch one by one reports a velocity that the user did not intend.
        if (hasPinched.get() || isMotionReduced || Math.hypot(velocityX, velocityY) < MIN_FLING_PIXELS_PER_SECOND) {
          scheduleOnRN(commitCamera, liveCamera.get());
        } else {
          animateCamera(panCamera(liveCamera.get(), { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS }));
        }
      });

    const pinch = Gesture.Pinch()
      .withTestId('pinch')
      .onStart(() => hasPinched.set(true))
      .onChange(({ scaleChange, focalX, focalY }) =>
        liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, getCenterOffset(focalX, focalY))),
      )
      .onEnd(() => scheduleOnRN(commitCamera, liveCamera.get()));

    const doubleTap = Gesture.Tap()
      .withTestId('doubleTap')
      .numberOfTaps(2)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onStart(({ x, y }) => animateCamera(zoomCamera(liveCamera.get(), ZOOM_STEP_SCALE, getCenterOffset(x, y))));

    return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
  }, [width, height, liveCamera, hasPinched, isMotionReduced, commitCamera, animateCamera]);

  return { camera, liveCamera, gesture, animateCamera };
}
