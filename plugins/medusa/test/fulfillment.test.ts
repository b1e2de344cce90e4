import { describeStore } from './suite';

const MAX_POLL_COUNT = 2000;

describeStore(({ api, cornerpost, customer, staff }) => {
  async function placeOrder(addressOverrides = {}) {
    const point = await cornerpost.createPoint();
    const order = await customer.placePickupOrder(point, addressOverrides);
    return { point, order, listShipments: () => cornerpost.listShipmentsTo(point) };
  }

  async function createFulfilledOrder(addressOverrides = {}) {
    const placed = await placeOrder(addressOverrides);
    expect(await staff.fulfillOrder(placed.order)).toMatchObject({ status: 200 });
    const [shipment] = await placed.listShipments();
    return { ...placed, shipment };
  }

  function buildExpectedLabel({ trackingNo, trackingUrl }) {
    return {
      tracking_number: trackingNo,
      tracking_url: trackingUrl,
      label_url: `https://store.example/admin/cornerpost/labels/${trackingNo}`,
    };
  }

  describe('fulfilment', () => {
    test("creates a shipment for the order's customer", async () => {
      const { order, shipment } = await createFulfilledOrder();

      expect(shipment).toMatchObject({
        status: 'created',
        orderRef: `#1-${order.id.slice(-6)}`,
        recipientName: 'Marta García',
        recipientEmail: 'marta@example.com',
        recipientPhone: '+34612345678',
      });
    });

    test('leaves out an unusable phone number', async () => {
      const { shipment } = await createFulfilledOrder({ phone: '000' });

      expect(shipment.recipientPhone).toBeNull();
    });

    test('attaches the tracking number, the tracking link and the label', async () => {
      const { order, shipment } = await createFulfilledOrder();

      expect((await staff.getFulfillment(order)).labels).toMatchObject([buildExpectedLabel(shipment)]);
    });

    test('staff can open the label', async () => {
      const { shipment } = await createFulfilledOrder();

      const response = await staff.get(`/admin/cornerpost/labels/${shipment.trackingNo}`);

      expect(response).toEqual({ status: 200, data: expect.stringMatching(/^%PDF-/) });
    });

    test('an anonymous caller cannot open the label', async () => {
      const { shipment } = await createFulfilledOrder();

      const response = await api.get(`/admin/cornerpost/labels/${shipment.trackingNo}`, { validateStatus: null });

      expect(response.status).toBe(401);
    });

    test("shows staff the cause of Cornerpost's refusal", async () => {
      const { order, point } = await placeOrder();
      await cornerpost.deactivatePoint(point);

      const response = await staff.fulfillOrder(order);

      expect(response).toMatchObject({
        status: 400,
        data: { message: `Cornerpost answered 409: point ${point.id} is inactive` },
      });
    });
  });

  describe('exactly one shipment per fulfilment', () => {
    /** Cornerpost creates the shipment, and the plugin sees a network error. */
    async function fulfillWithLostResponse(order) {
      const realFetch = fetch;
      const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
        const response = await realFetch(url, init);
        return init.method === 'POST' ? Promise.reject(new TypeError('fetch failed')) : response;
      });
      expect((await staff.fulfillOrder(order)).status).toBe(500);
      fetchSpy.mockRestore();
    }

    test.each([0, 25])('a retry %i hours after a lost response attaches the first shipment', async (hours) => {
      const { order, listShipments } = await placeOrder();
      await fulfillWithLostResponse(order);
      await cornerpost.advanceClock({ hours });

      await staff.fulfillOrder(order);

      const { labels } = await staff.getFulfillment(order);
      expect(await listShipments()).toMatchObject([{ status: 'created', trackingNo: labels[0].tracking_number }]);
    });

    test('a retry after the order was edited replaces the outdated shipment', async () => {
      const { order, listShipments } = await placeOrder();
      await fulfillWithLostResponse(order);
      await staff.post(`/admin/orders/${order.id}`, { email: 'corrected@example.com' });

      await staff.fulfillOrder(order);

      expect(await listShipments()).toMatchObject([
        { status: 'cancelled' },
        { status: 'created', recipientEmail: 'corrected@example.com' },
      ]);
    });

    test('two partial fulfilments each get their own shipment', async () => {
      const { order, listShipments } = await createFulfilledOrder();

      await staff.fulfillOrder(order);

      expect(await listShipments()).toMatchObject([{ status: 'created' }, { status: 'created' }]);
    });

    test('concurrent fulfilments never share a shipment', async () => {
      const { order, listShipments } = await placeOrder();

      const responses = await Promise.all([staff.fulfillOrder(order), staff.fulfillOrder(order)]);

      const attachedIds = (await staff.getOrder(order)).fulfillments.map(({ data }) => data.cornerpost_shipment_id);
      expect(responses.map(({ status }) => status)).toContain(200);
      expect(attachedIds.sort()).toEqual((await listShipments()).map(({ id }) => id).sort());
    });

    test('a fulfilment after a cancelled one gets a new shipment', async () => {
      const { order, listShipments } = await createFulfilledOrder();
      await staff.cancelFulfillment(order);

      await staff.fulfillOrder(order);

      expect(await listShipments()).toMatchObject([{ status: 'cancelled' }, { status: 'created' }]);
    });

    test('a fulfilment after one that Medusa rolled back gets a new shipment', async () => {
      const { order, listShipments } = await placeOrder();
      const excessiveQuantity = 3;
      await staff.fulfillOrder(order, excessiveQuantity);

      await staff.fulfillOrder(order);

      expect(await listShipments()).toMatchObject([{ status: 'cancelled' }, { status: 'created' }]);
    });
  });

  describe('marking as shipped', () => {
    /** The subscriber runs after Medusa has responded, and dispatching is its last step. */
    async function waitUntilDispatched(listShipments) {
      for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
        const [{ status }] = await listShipments();
        if (status !== 'created') {
          return status;
        }
      }
      throw new Error(`shipment.status is still created after ${MAX_POLL_COUNT} polls`);
    }

    test('dispatches the shipment', async () => {
      const { order, listShipments } = await createFulfilledOrder();

      await staff.markShipped(order);

      expect(await waitUntilDispatched(listShipments)).toBe('in_transit');
    });

    test('without labels keeps the tracking number and the label', async () => {
      const { order, shipment, listShipments } = await createFulfilledOrder();

      await staff.markShipped(order);
      await waitUntilDispatched(listShipments);

      expect((await staff.getFulfillment(order)).labels).toMatchObject([buildExpectedLabel(shipment)]);
    });

    test("with a carrier's label keeps both labels", async () => {
      const { order, shipment, listShipments } = await createFulfilledOrder();

      await staff.markShipped(order, { labels: [{ tracking_number: '0001', tracking_url: '#', label_url: '#' }] });
      await waitUntilDispatched(listShipments);

      const { labels } = await staff.getFulfillment(order);
      expect(labels.map((label) => label.tracking_number).sort()).toEqual(['0001', shipment.trackingNo]);
    });
  });

  describe('cancellation', () => {
    test('is refused once the parcel is at the point', async () => {
      const { order, shipment } = await createFulfilledOrder();
      await cornerpost.receiveParcel(shipment);

      const response = await staff.cancelFulfillment(order);

      expect(response.status).toBe(400);
      expect((await staff.getFulfillment(order)).canceled_at).toBeNull();
    });

    test('is allowed once the parcel was returned', async () => {
      const { order, shipment } = await createFulfilledOrder();
      await cornerpost.returnParcel(shipment);

      expect((await staff.cancelFulfillment(order)).status).toBe(200);
    });
  });

  describe('webhook', () => {
    const sendWebhooks = () => cornerpost.sendWebhooks(new URL(api.defaults.baseURL).port);

    test('marks the order delivered when the parcel is collected', async () => {
      const { order, listShipments } = await placeOrder();
      await staff.fulfillOrder(order, 2);
      await cornerpost.deliverParcel((await listShipments())[0]);

      await sendWebhooks();

      expect((await staff.getOrder(order)).fulfillment_status).toBe('delivered');
    });

    test('does not mark a parcel delivered while it waits at the point', async () => {
      const { order, shipment } = await createFulfilledOrder();
      await cornerpost.receiveParcel(shipment);

      await sendWebhooks();

      expect((await staff.getFulfillment(order)).delivered_at).toBeNull();
    });

    test('acknowledges a delivery that the store has already recorded', async () => {
      const { order, shipment } = await createFulfilledOrder();
      await staff.markDelivered(order);
      await cornerpost.deliverParcel(shipment);

      expect(await sendWebhooks()).toMatchObject({ statusCode: 204 });
    });

    test('acknowledges the delivery of a shipment that was created outside the store', async () => {
      await cornerpost.deliverParcel(await cornerpost.createShipment({ orderRef: '#1-MANUAL' }));

      expect(await sendWebhooks()).toMatchObject({ statusCode: 204 });
    });

    test('rejects an event with an invalid signature', async () => {
      const { order, shipment } = await createFulfilledOrder();
      const headers = {
        'webhook-id': 'event-1',
        'webhook-timestamp': Math.floor(Date.now() / 1000),
        'webhook-signature': `v1,${Buffer.alloc(32).toString('base64')}`,
      };

      const response = await api.post(
        '/hooks/cornerpost',
        { type: 'shipment.delivered', data: shipment },
        { headers, validateStatus: null },
      );

      expect(response.status).toBe(401);
      expect((await staff.getFulfillment(order)).delivered_at).toBeNull();
    });
  });
});
