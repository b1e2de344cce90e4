import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, server, startApp, typeText } from '../harness';

const DEFAULT_FORM_TEXT = {
  'Recipient name': 'Marta García',
  'E-mail': 'marta@example.com',
  'Order reference': '#1042',
};

let pointCount = 0;

/** The picker lists the points of earlier tests too, so each point needs a name of its own. */
export function createNamedPoint() {
  pointCount += 1;
  return server.createPoint({ name: `Quiosco ${100 + pointCount}` });
}

/** Signs a merchant in and creates one shipment for each entry of `overridesList`, oldest first. */
export async function createMerchantWithShipments(overridesList) {
  const [merchant, point] = await Promise.all([server.signInMerchant(), server.createPoint()]);
  const shipments = [];
  for (const overrides of overridesList) {
    shipments.push(await server.createShipment({ merchant, point, ...overrides }));
  }
  return { merchant, point, shipments };
}

export function startMerchantApp(merchant) {
  return startApp({ account: merchant, role: 'merchant' });
}

export async function openShipmentForm() {
  const [merchant, point] = await Promise.all([server.signInMerchant(), createNamedPoint()]);
  const services = await startMerchantApp(merchant);
  await openTab('New');
  return { merchant, point, ...services };
}

export async function choosePoint(point) {
  await pressButton(/^(Choose|Change) pickup point/);
  await typeText(/^Search/, point.name);
  await pressButton(point.name);
}

/** `textOverrides` maps the label of a field to its text. */
export async function fillShipmentForm(point, textOverrides = {}) {
  for (const [label, text] of Object.entries({ ...DEFAULT_FORM_TEXT, ...textOverrides })) {
    await typeText(label, text);
  }
  await choosePoint(point);
}

export async function submitShipmentForm() {
  await pressButton('Create shipment');
  await screen.findByText('Shipment created');
}

export async function fetchShipments(merchant) {
  return (await merchant.get('/shipments')).body.items;
}

export async function openShipment({ orderRef }) {
  await pressButton(new RegExp(`, ${orderRef},`));
  await screen.findByText('Timeline');
}

export function searchShipments(text) {
  return typeText('Order, name or tracking no.', text);
}

/** Waits until the rows of the list are those of `expectedOrderRefs`, in that order. */
export function expectListedOrders(expectedOrderRefs) {
  return waitFor(() => {
    const orderRefs = screen.queryAllByText(/^#\d+ · /).map(({ props }) => props.children.split(' · ')[0]);
    expect(orderRefs).toEqual(expectedOrderRefs);
  });
}

/** Keeps the list scrolled to its end until `text` appears. Jest lays nothing out, so the sizes are arbitrary. */
export function scrollToText(text) {
  const list = screen.getByLabelText('Shipment list');
  const viewport = { width: 390, height: 600 };
  const contentSize = { width: 390, height: 9000 };
  fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  return waitFor(() => {
    fireEvent.scroll(list, { nativeEvent: { contentOffset: { y: 8400 }, contentSize, layoutMeasurement: viewport } });
    return screen.getByText(text);
  });
}

/** Returns the bytes as an array, since arguments reach the server process as JSON. */
export async function waitForPrintedPdf(printer) {
  await waitFor(() => expect(printer.printPdf).toHaveBeenCalledTimes(1));
  return [...printer.printPdf.mock.lastCall[0].bytes];
}

export async function openApiAccess(merchant) {
  const services = await startMerchantApp(merchant);
  await openTab('Settings');
  await pressButton(/^API access/);
  await screen.findByText('API keys');
  return services;
}

export async function readAllStoredText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}
