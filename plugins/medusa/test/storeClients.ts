export const HOME_ADDRESS = {
  first_name: 'Marta',
  last_name: 'García',
  address_1: 'Calle Mayor 5',
  city: 'Madrid',
  postal_code: '28013',
  country_code: 'es',
  phone: '612 34 56 78',
};

/** Resolves to `{status, data}` for any status. */
function createClient(api, headers) {
  const options = { headers, validateStatus: null };
  const toResult = ({ status, data }) => ({ status, data });
  return {
    get: (path) => api.get(path, options).then(toResult),
    post: (path, body = {}) => api.post(path, body, options).then(toResult),
  };
}

/** What a customer does in the storefront. Each cart holds two books. */
export function createCustomer(api, seed) {
  const { post } = createClient(api, seed.storefrontHeaders);

  async function createCart(addressOverrides = {}) {
    const { data } = await post('/store/carts', {
      region_id: seed.regionId,
      email: 'marta@example.com',
      shipping_address: { ...HOME_ADDRESS, ...addressOverrides },
      billing_address: HOME_ADDRESS,
      items: [{ variant_id: seed.variantId, quantity: 2 }],
    });
    return data.cart;
  }

  function chooseShipping(cart, optionId, data) {
    return post(`/store/carts/${cart.id}/shipping-methods`, { option_id: optionId, data });
  }

  function choosePoint(cart, point) {
    return chooseShipping(cart, seed.pickupOptionId, { cornerpost_point_id: point.id });
  }

  async function payCart(cart) {
    const { data } = await post('/store/payment-collections', { cart_id: cart.id });
    await post(`/store/payment-collections/${data.payment_collection.id}/payment-sessions`, {
      provider_id: 'pp_system_default',
    });
    return post(`/store/carts/${cart.id}/complete`);
  }

  async function placePickupOrder(point, addressOverrides = {}) {
    const cart = await createCart(addressOverrides);
    await choosePoint(cart, point);
    return (await payCart(cart)).data.order;
  }

  return { createCart, chooseShipping, choosePoint, payCart, placePickupOrder };
}

/** What the store's staff do in Medusa Admin. Each fulfilment holds one book unless stated. */
export function createStaff(api, seed) {
  const { get, post } = createClient(api, seed.adminHeaders);
  const buildItems = (order, quantity = 1) => [{ id: order.items[0].id, quantity }];

  async function getOrder({ id }) {
    return (await get(`/admin/orders/${id}?fields=*fulfillments,*fulfillments.labels`)).data.order;
  }

  async function getFulfillment(order) {
    return (await getOrder(order)).fulfillments[0];
  }

  async function postToFulfillment(order, action, body = {}) {
    return post(`/admin/orders/${order.id}/fulfillments/${(await getFulfillment(order)).id}/${action}`, body);
  }

  return {
    get,
    post,
    getOrder,
    getFulfillment,
    fulfillOrder: (order, quantity = 1) =>
      post(`/admin/orders/${order.id}/fulfillments`, { items: buildItems(order, quantity) }),
    markShipped: (order, body = {}) => postToFulfillment(order, 'shipments', { items: buildItems(order), ...body }),
    markDelivered: (order) => postToFulfillment(order, 'mark-as-delivered'),
    cancelFulfillment: (order) => postToFulfillment(order, 'cancel'),
  };
}
