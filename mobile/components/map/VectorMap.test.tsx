import { getBoundsAround, TILESET } from '@cornerpost/map-tiles';
import { createPoint, createScatteredPoints, MADRID } from '@cornerpost/map-tiles/test';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { VectorMap } from './VectorMap';
import { FONT_ASSETS } from '@/constants/fonts';
import { ServicesContext } from '@/context/services';
import { createFakeServices } from '@/test/harness/fakeServices';

// Pins and labels are hidden from screen readers, which use the list.
const HIDDEN = { includeHiddenElements: true };
const SIZE = { width: 400, height: 800 };

beforeAll(() => loadAsync(FONT_ASSETS));

beforeEach(() => jest.useFakeTimers());

/** Returns a function that gives the longitudes now in view. */
function renderMap({ points = [], bounds = getBoundsAround(MADRID), ...props } = {}) {
  const onBoundsChange = jest.fn();
  render(
    <ServicesContext value={createFakeServices()}>
      <GestureHandlerRootView>
        <VectorMap
          points={points}
          focus={{ bounds }}
          insets={{ top: 0, bottom: 0 }}
          onBoundsChange={onBoundsChange}
          {...props}
        />
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: SIZE } });
  return () => {
    const [{ west, east }] = onBoundsChange.mock.lastCall;
    return { west, span: east - west };
  };
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function performGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

test('shows place names, the scale and the credits', () => {
  renderMap();

  expect(screen.getByText('Madrid', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByLabelText('Map scale: 200 m')).toBeVisible();
  expect(screen.getByText('© IGN, Natural Earth, GeoNames')).toBeVisible();
});

test('draws distance rings around the user', () => {
  renderMap({ userCoordinates: MADRID });

  expect(screen.getByText('250 m', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('500 m', HIDDEN)).toBeOnTheScreen();
});

test('a pan moves the map with the finger', async () => {
  const getView = renderMap();
  const { west, span } = getView();

  await performGesture('pan', [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: 100 },
    { state: State.END, velocityX: 0 },
  ]);

  expect(getView().west).toBeCloseTo(west - span / 4, 8);
});

test('a pinch zooms about its focal point', async () => {
  const getView = renderMap();
  const { west, span } = getView();

  await performGesture('pinch', [
    { state: State.BEGAN },
    { state: State.ACTIVE, scale: 1 },
    { scale: 3, focalX: 0, focalY: 400 },
    { state: State.END },
  ]);

  expect(getView()).toEqual({ west: expect.closeTo(west, 8), span: expect.closeTo(span / 3, 8) });
});

test('a double tap zooms in one level', async () => {
  const getView = renderMap();
  const { span } = getView();

  await performGesture('doubleTap', [{ x: 200, y: 400 }]);

  expect(getView().span).toBeCloseTo(span / 2, 8);
});

test('Zoom out doubles the width in view', async () => {
  const getView = renderMap();
  const { span } = getView();

  fireEvent.press(screen.getByLabelText('Zoom out'));
  await finishAnimations();

  expect(getView().span).toBeCloseTo(span * 2, 8);
});

test('a tap on a cluster opens it', async () => {
  renderMap({
    points: [createPoint({ name: 'Sol' }), createPoint({ name: 'Retiro', lon: -3.68 })],
    bounds: TILESET.bounds,
  });

  fireEvent.press(screen.getByLabelText('2 points', HIDDEN));
  await finishAnimations();

  expect(screen.getByLabelText('Sol', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByLabelText('Retiro', HIDDEN)).toBeOnTheScreen();
});

test('mounts at most 150 pins for 10,000 points', () => {
  renderMap({ points: createScatteredPoints(10_000, 0.03) });

  expect(screen.getAllByLabelText(/^\d+ points$|^Papelería/, HIDDEN).length).toBeLessThanOrEqual(150);
});
