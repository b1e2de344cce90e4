import { buildShipmentInput, createTestImage, generateEmail, generatePhone, POINT_INPUT } from './fixtures';

const WEEK_HOURS = { ...POINT_INPUT.hours, sat: POINT_INPUT.hours.mon, sun: POINT_INPUT.hours.mon };
const POINT_BODY = { ...POINT_INPUT, hours: WEEK_HOURS };
const POINT_CSV = 'name,address,city,lat,lon,timezone,hours\nBazar,Calle Real 1,Soria,41.76,-2.46,Europe/Madrid,24/7';

/**
 * Maps each operationId that takes input to a factory of a request that succeeds: `{caller, path, query, body}`.
 * A body holds one item of every array, so that the item's fields can be replaced.
 */
export function createValidRequestFactories(server) {
  const { client, createPoint, createReadyParcel, signIn, signInAdmin, signInMerchant } = server;

  const buildUserRequest = async (input) => ({ caller: await signIn(generatePhone()), ...input });
  const buildMerchantRequest = async (input) => ({ caller: await signInMerchant(), ...input });
  const buildAdminRequest = async (input) => ({ caller: await signInAdmin(), ...input });
  const buildIdPath = ({ id }) => ({ path: { id } });

  async function buildVerification(caller, codePath) {
    const contact = generatePhone();
    await caller.post(codePath, { contact });
    return { caller, body: { contact, code: server.getLastCode(contact) } };
  }

  async function buildShipmentRequest(buildInput) {
    const caller = await signInMerchant();
    return { caller, ...buildInput(await server.createShipment({ merchant: caller })) };
  }

  async function buildReceiptRequest() {
    const point = await createPoint();
    const { trackingNo } = await server.createShipment({ point });
    return { caller: await server.signInOperator({ point }), body: { trackingNo, lockerId: point.lockerIds.A5 } };
  }

  async function buildParcelRequest(body) {
    const { recipient, shipment } = await createReadyParcel();
    return { caller: recipient, ...buildIdPath(shipment), body };
  }

  async function buildHandoverRequest() {
    const { operator, code } = await createReadyParcel();
    return { caller: operator, body: { code } };
  }

  async function buildInventoryRequest(buildBody) {
    const { operator, point, shipment } = await server.createStoredParcel();
    return { caller: operator, path: { shipmentId: shipment.id }, body: buildBody?.(point) };
  }

  async function buildRemovalRequest(collectionPath, body) {
    const caller = await signInMerchant();
    return { caller, ...buildIdPath((await caller.post(collectionPath, body)).body) };
  }

  const buildPointRequest = async (body) => buildAdminRequest({ ...buildIdPath(await createPoint()), body });
  const buildMerchantAdminRequest = async (body) =>
    buildAdminRequest({ ...buildIdPath(await server.createMerchant()), body });

  async function buildLockerRequest(body) {
    const { id, lockerIds } = await createPoint();
    return buildAdminRequest({ path: { id, lockerId: lockerIds.A1 }, body });
  }

  async function createIdDocument() {
    const { operator, code, shipment } = await createReadyParcel();
    const photo = (await createTestImage().jpeg().toBuffer()).toString('base64');
    await operator.post('/handover', { code, idNumber: 'X1234567L', photo });
    const admin = await signInAdmin();
    return (await admin.get(`/admin/shipments/${shipment.id}`)).body.idDocuments[0];
  }

  return {
    requestSignInCode: () => ({ caller: client, body: { contact: generatePhone() } }),
    signIn: () => buildVerification(client, '/auth/code'),
    verifyWhatsAppWebhook: () => ({ caller: client, query: { 'hub.verify_token': 'test-verify-token' } }),

    updateProfile: () => buildUserRequest({ body: { name: 'Marta' } }),
    requestContactCode: () => buildUserRequest({ body: { contact: generatePhone() } }),
    addContact: async () => buildVerification(await signIn(), '/me/contacts/code'),
    savePushToken: () => buildUserRequest({ body: { token: 'device-token' } }),
    estimateWalkingRoute: () => buildUserRequest({ query: { from: '41.39,2.16', to: '41.4,2.17' } }),
    getParcel: () => buildParcelRequest(),
    retrievePickupCode: () => buildParcelRequest({ publicKey: Buffer.alloc(32, 9).toString('base64') }),
    acknowledgePickupCode: () => buildParcelRequest(),

    lookUpLabel: buildReceiptRequest,
    receiveParcel: buildReceiptRequest,
    lookUpPickupCode: buildHandoverRequest,
    handOverParcel: buildHandoverRequest,
    getDayHistory: () => buildInventoryRequest(),
    resendReadyNotice: () => buildInventoryRequest(),
    verifyCollectorId: () => buildInventoryRequest(() => ({ idNumber: 'X1234567L' })),
    reassignLocker: () => buildInventoryRequest((point) => ({ lockerId: point.lockerIds.A5 })),
    async releaseForReturn() {
      server.clock.advance({ days: -14 });
      const request = await buildInventoryRequest();
      server.clock.advance({ days: 14 });
      return request;
    },

    createShipment: async () => buildMerchantRequest({ body: buildShipmentInput(await createPoint()) }),
    listShipments: () => buildMerchantRequest(),
    getShipment: () => buildShipmentRequest(buildIdPath),
    dispatchShipment: () => buildShipmentRequest(buildIdPath),
    cancelShipment: () => buildShipmentRequest(buildIdPath),
    getLabel: () => buildShipmentRequest(({ trackingNo }) => ({ path: { trackingNo } })),
    getLabels: () => buildShipmentRequest(({ trackingNo }) => ({ body: { trackingNos: [trackingNo] } })),
    revokeApiKey: () => buildRemovalRequest('/api-keys'),
    createWebhookEndpoint: () => buildMerchantRequest({ body: { url: 'https://shop.example/hook' } }),
    removeWebhookEndpoint: () => buildRemovalRequest('/webhook-endpoints', { url: 'https://shop.example/hook' }),

    getOverview: () => buildAdminRequest({ query: { timezone: 'Europe/Madrid' } }),
    listAuditEntries: () => buildAdminRequest(),
    searchPoints: () => buildAdminRequest(),
    createPoint: () => buildAdminRequest({ body: POINT_BODY }),
    importPoints: () => buildAdminRequest({ header: { 'Content-Type': 'text/csv' }, body: POINT_CSV }),
    getPoint: () => buildPointRequest(),
    editPoint: () => buildPointRequest(POINT_BODY),
    listLockers: () => buildPointRequest(),
    addLockers: () => buildPointRequest({ lockers: [{ label: 'B1', size: 'S' }] }),
    resizeLocker: () => buildLockerRequest({ size: 'L' }),
    removeLocker: () => buildLockerRequest(),
    searchMerchants: () => buildAdminRequest(),
    createMerchant: () => buildAdminRequest({ body: { name: 'Vinos Sur' } }),
    getMerchant: () => buildMerchantAdminRequest(),
    editMerchant: () => buildMerchantAdminRequest({ name: 'Vinos Sur' }),
    listMerchantKeys: () => buildMerchantAdminRequest(),
    async revokeMerchantKey() {
      const { caller, path } = await buildRemovalRequest('/api-keys');
      return buildAdminRequest({ path: { id: caller.user.merchantId, keyId: path.id } });
    },
    searchUsers: () => buildAdminRequest(),
    assignRoles: () => buildAdminRequest({ body: { contact: generateEmail(), roles: ['recipient'] } }),
    signOutUser: async () => buildAdminRequest(buildIdPath((await signIn()).user)),
    searchShipments: () => buildAdminRequest(),
    getShipmentRecord: async () => buildAdminRequest(buildIdPath(await server.createShipment())),
    correctContact: async () =>
      buildAdminRequest({ ...buildIdPath(await server.createShipment()), body: { recipientEmail: generateEmail() } }),
    async resendFailedNotice() {
      const { shipment } = await server.createStoredParcel();
      const [notice] = await server.queryRows('select id from notices where shipment_id = $1', [shipment.id]);
      return buildAdminRequest(buildIdPath(notice));
    },
    viewIdPhoto: async () => buildAdminRequest({ path: { id: (await createIdDocument()).handoverId } }),
    viewIdNumber: async () => buildAdminRequest(buildIdPath(await createIdDocument())),
  };
}
