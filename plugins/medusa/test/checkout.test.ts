import { HOME_ADDRESS } from './storeClients';
import { describeStore } from './suite';

describeStore(({ cornerpost, seed, customer, staff }) => {
  const UNAVAILABLE = { status: 400, data: { message: 'This pickup point is not available. Choose another one.' } };

  test('refuses checkout when pickup is preselected and no point is chosen', async () => {
    const cart = await customer.createCart();

    const response = await customer.chooseShipping(cart, seed.pickupOptionId);

    expect(response).toMatchObject({ status: 400, data: { message: 'Choose a pickup point.' } });
    expect((await customer.payCart(cart)).status).toBe(400);
  });

  test('refuses an unknown point', async () => {
    const cart = await customer.createCart();

    expect(await customer.choosePoint(cart, { id: 'unknown' })).toMatchObject(UNAVAILABLE);
  });

  test('refuses checkout when the point was deactivated after it was chosen', async () => {
    const [cart, point] = [await customer.createCart(), await cornerpost.createPoint()];
    await customer.choosePoint(cart, point);

    await cornerpost.deactivatePoint(point);

    expect(await customer.payCart(cart)).toMatchObject(UNAVAILABLE);
  });

  test('completes checkout when Cornerpost is unreachable after the point was chosen', async () => {
    const cart = await customer.createCart();
    await customer.choosePoint(cart, await cornerpost.createPoint());

    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));

    expect(await customer.payCart(cart)).toMatchObject({ status: 200, data: { type: 'order' } });
  });

  test('the order shows the chosen point and keeps its billing address', async () => {
    const order = await customer.placePickupOrder(await cornerpost.createPoint());

    expect(await staff.getOrder(order)).toMatchObject({
      shipping_methods: [
        { data: { cornerpost_point: { name: 'Papelería Girona', address: 'Carrer de Girona 84', city: 'Barcelona' } } },
      ],
      billing_address: HOME_ADDRESS,
    });
  });

  test('creates no shipment after a switch to home delivery', async () => {
    const [cart, point] = [await customer.createCart(), await cornerpost.createPoint()];
    await customer.choosePoint(cart, point);
    await customer.chooseShipping(cart, seed.homeOptionId, { cornerpost_point_id: point.id });
    const { order } = (await customer.payCart(cart)).data;

    const response = await staff.fulfillOrder(order);

    expect(response.status).toBe(200);
    expect(await cornerpost.listShipmentsTo(point)).toEqual([]);
  });

  test('takes the size and the ID requirement from the shipping option, never from the storefront', async () => {
    const [cart, point] = [await customer.createCart(), await cornerpost.createPoint()];
    await customer.chooseShipping(cart, seed.largeWithIdOptionId, {
      cornerpost_point_id: point.id,
      size: 'S',
      require_id: false,
    });

    await staff.fulfillOrder((await customer.payCart(cart)).data.order);

    expect(await cornerpost.listShipmentsTo(point)).toMatchObject([{ size: 'L', requireId: true }]);
  });
});
