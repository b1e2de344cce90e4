import { Modules } from '@medusajs/framework/utils';

async function createAdminAuthorization(container) {
  const apiKeyModule = container.resolve(Modules.API_KEY);
  const { token } = await apiKeyModule.createApiKeys({ title: 'Staff', type: 'secret', created_by: 'test' });
  return `Basic ${token}`;
}

/** Sets up a store that sells one book in Spain, with home delivery and pickup. */
export async function seedStore(api, container) {
  const adminHeaders = { Authorization: await createAdminAuthorization(container) };
  const get = async (path) => (await api.get(`/admin${path}`, { headers: adminHeaders })).data;
  const post = async (path, body) => (await api.post(`/admin${path}`, body, { headers: adminHeaders })).data;

  const { region } = await post('/regions', {
    name: 'Spain',
    currency_code: 'eur',
    countries: ['es'],
    payment_providers: ['pp_system_default'],
  });
  const { sales_channel } = await post('/sales-channels', { name: 'Web' });
  const publishableKey = await container
    .resolve(Modules.API_KEY)
    .createApiKeys({ title: 'Web', type: 'publishable', created_by: 'test' });
  await post(`/api-keys/${publishableKey.id}/sales-channels`, { add: [sales_channel.id] });

  const locationPath = `/stock-locations/${(await post('/stock-locations', { name: 'Warehouse' })).stock_location.id}`;
  await post(`${locationPath}/sales-channels`, { add: [sales_channel.id] });
  await post(`${locationPath}/fulfillment-providers`, { add: ['manual_manual', 'cornerpost_cornerpost'] });
  const { stock_location } = await post(`${locationPath}/fulfillment-sets?fields=*fulfillment_sets`, {
    name: 'Shipping',
    type: 'shipping',
  });
  const { fulfillment_set } = await post(`/fulfillment-sets/${stock_location.fulfillment_sets[0].id}/service-zones`, {
    name: 'Spain',
    geo_zones: [{ type: 'country', country_code: 'es' }],
  });
  const { shipping_profile } = await post('/shipping-profiles', { name: 'Books', type: 'default' });

  async function createShippingOption(providerId, fulfillmentOptionId) {
    const { fulfillment_options } = await get(`/fulfillment-providers/${providerId}/options`);
    const { shipping_option } = await post('/shipping-options', {
      name: fulfillmentOptionId,
      provider_id: providerId,
      data: fulfillment_options.find(({ id }) => id === fulfillmentOptionId),
      service_zone_id: fulfillment_set.service_zones[0].id,
      shipping_profile_id: shipping_profile.id,
      price_type: 'flat',
      type: { label: fulfillmentOptionId, code: fulfillmentOptionId },
      prices: [{ currency_code: 'eur', amount: 3 }],
    });
    return shipping_option.id;
  }

  const { product } = await post('/products', {
    title: 'Atlas',
    status: 'published',
    shipping_profile_id: shipping_profile.id,
    sales_channels: [{ id: sales_channel.id }],
    options: [{ title: 'Cover', values: ['Hard'] }],
    variants: [
      {
        title: 'Hard',
        options: { Cover: 'Hard' },
        manage_inventory: false,
        prices: [{ currency_code: 'eur', amount: 20 }],
      },
    ],
  });

  return {
    adminHeaders,
    storefrontHeaders: { 'x-publishable-api-key': publishableKey.token },
    regionId: region.id,
    variantId: product.variants[0].id,
    homeOptionId: await createShippingOption('manual_manual', 'manual-fulfillment'),
    pickupOptionId: await createShippingOption('cornerpost_cornerpost', 'pickup-M'),
    largeWithIdOptionId: await createShippingOption('cornerpost_cornerpost', 'pickup-L-id'),
  };
}
