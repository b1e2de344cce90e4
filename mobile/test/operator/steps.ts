import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { openTab, pressButton, server, startApp, typeText } from '../harness';

afterEach(() => Date.now.mockRestore?.());

/** Moves the phone's clock forward for the rest of the test. */
export function advanceDeviceClock(milliseconds) {
  const now = Date.now() + milliseconds;
  const startedAt = process.uptime();
  jest.spyOn(Date, 'now').mockImplementation(() => now + Math.round((process.uptime() - startedAt) * 1000));
}

/** Creates a shipment of size M on its way to a point whose lockers are A1 (S), A2 to A4 (M) and A5 (L) by default. */
export async function createIncomingParcel(pointOptions = {}) {
  const point = await server.createPoint(pointOptions);
  const operator = await server.signInOperator({ point });
  const merchant = await server.signInMerchant();
  const shipment = await server.createShipment({ point, merchant });
  return { point, operator, merchant, shipment };
}

export async function startOperatorApp(operator, tabTitle = 'Receive', serviceOverrides = {}) {
  const services = await startApp({ account: operator, role: 'operator', services: serviceOverrides });
  await openTab(tabTitle);
  return services;
}

export async function openHeldParcel(shipment) {
  await openTab('Inventory');
  await pressButton(new RegExp(`^Locker.*${shipment.trackingNo}`));
}

/** Types `text` into the field labelled `label` one character at a time, then Enter, as a hardware scanner does. */
export async function sendKeystrokes(label, text) {
  const input = await screen.findByLabelText(label);
  for (const character of text) {
    await act(async () => fireEvent.changeText(input, input.props.value + character));
  }
  const remainingInput = screen.queryByLabelText(label);
  if (remainingInput) {
    await act(async () => fireEvent(remainingInput, 'submitEditing', { nativeEvent: { text: input.props.value } }));
  }
}

export function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function typePickupCode(code) {
  return typeText('Pickup code', code);
}

export async function createIdPhoto() {
  return (await server.createJpeg()).toString('base64');
}

export async function getInventoryItems(operator) {
  return (await operator.get('/inventory')).body.items;
}

export async function getParcelStatus({ recipient, shipment }) {
  return (await recipient.get(`/parcels/${shipment.id}`)).body.status;
}

export function listNotices(shipment, kind) {
  return server.queryRows('select status from notices where shipment_id = $1 and kind = $2', [shipment.id, kind]);
}

/** Locks the shipment if `shipmentId` is given, and the operator otherwise. */
export async function sendWrongCodes({ operator, code, shipmentId }) {
  const lookup = { code: await server.getWrongCode(code), shipmentId };
  await Promise.all(Array.from({ length: 5 }, () => operator.post('/handover/lookup', lookup)));
}
