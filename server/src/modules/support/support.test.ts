import { describe, expect, test } from 'vitest';
import { createTestImage, generateEmail, setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

async function searchShipmentIds(query) {
  return (await admin.get(`/admin/shipments?${new URLSearchParams(query)}`)).body.items.map(({ id }) => id);
}

async function getRecord({ id }) {
  return (await admin.get(`/admin/shipments/${id}`)).body;
}

describe('search', () => {
  test.each([
    [{ recipientName: 'Íñigo Núñez' }, 'nunez inigo'],
    [{ orderRef: 'WEB-77120' }, 'web-77120'],
    [{ recipientEmail: 'lucia@example.com' }, 'Lucia@Example.com'],
    [{ recipientPhone: '+34612345678' }, '0034 612 34 56 78'],
    [{ orderRef: '0034655443322' }, '0034655443322'],
  ])('finds a shipment with %j by %j', async (fields, search) => {
    const { id } = await server.createShipment(fields);

    expect(await searchShipmentIds({ search })).toEqual([id]);
  });

  test('finds a tracking number typed in lower case', async () => {
    const { id, trackingNo } = await server.createShipment();

    expect(await searchShipmentIds({ search: trackingNo.toLowerCase() })).toEqual([id]);
  });

  test('names the merchant and the point of each result', async () => {
    await server.createShipment({
      merchant: await server.signInMerchant({ name: 'Vinos Rioja' }),
      point: await server.createPoint({ name: 'Bazar Sol', city: 'Vigo' }),
    });

    const { body } = await admin.get('/admin/shipments?limit=1');

    expect(body.items).toMatchObject([{ merchantName: 'Vinos Rioja', pointName: 'Bazar Sol', pointCity: 'Vigo' }]);
  });

  test('pages through all merchants, newest first', async () => {
    const olderShipment = await server.createShipment();
    const newerShipment = await server.createShipment();

    expect(await searchShipmentIds({ limit: 1 })).toEqual([newerShipment.id]);
    expect(await searchShipmentIds({ limit: 1, cursor: newerShipment.id })).toEqual([olderShipment.id]);
  });

  test('combines the merchant and status filters', async () => {
    const merchant = await server.signInMerchant();
    const { shipment } = await server.createStoredParcel({ merchant });
    await server.createShipment({ merchant });
    await server.createStoredParcel();

    expect(await searchShipmentIds({ merchantId: merchant.user.merchantId, status: 'ready' })).toEqual([shipment.id]);
  });
});

describe('alerts', () => {
  /** Creates two parcels, a minute apart, whose notices fail and which then stay uncollected for 15 days. */
  async function createUnreachedParcels() {
    const merchant = await server.signInMerchant();
    const recipientEmail = generateEmail();
    server.smtpServer.rejectRecipient(recipientEmail, 550);
    for (const orderRef of ['older', 'newer']) {
      await server.createStoredParcel({ merchant, recipientEmail, orderRef });
      await server.runDueJobs();
      server.clock.advance({ minutes: 1 });
    }
    server.clock.advance({ days: 15 });
    return merchant.user.merchantId;
  }

  test.each([
    ['return_due', 'older', 'newer'],
    ['notice_failed', 'newer', 'older'],
  ])('pages through %s from the %s parcel to the %s one', async (alert, firstOrderRef, secondOrderRef) => {
    const path = `/admin/shipments?alert=${alert}&limit=1&merchantId=${await createUnreachedParcels()}`;
    const laterAdmin = await server.signInAdmin();

    const { body: firstPage } = await laterAdmin.get(path);
    const { body: secondPage } = await laterAdmin.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ orderRef: firstOrderRef }]);
    expect(secondPage).toMatchObject({ items: [{ orderRef: secondOrderRef }], nextCursor: null });
  });
});

describe('the record of a parcel collected with an ID', () => {
  async function createCollectedParcel() {
    const { shipment, operator, code } = await server.createReadyParcel({ requireId: true });
    const photo = (await createTestImage().jpeg().toBuffer()).toString('base64');
    await operator.patch('/me', { name: 'Nuria' });
    await operator.post('/handover', { code, idNumber: '12345678Z', photo });
    const record = await getRecord(shipment);
    return { record, numberPath: `/admin/id-documents/${record.idDocuments[0].id}/number` };
  }

  test('names the operator and the locker', async () => {
    const { record } = await createCollectedParcel();

    expect(record.events.at(-1)).toMatchObject({ type: 'delivered', actorName: 'Nuria', lockerLabel: 'A2' });
    expect(record.handover).toMatchObject({ operatorName: 'Nuria', at: '2049-01-08T10:00:00.000Z' });
  });

  test('says that ID data exists without holding it', async () => {
    const { record } = await createCollectedParcel();

    expect(record.idDocuments).toMatchObject([{ handoverId: record.handover.id, hasNumber: true, hasPhoto: true }]);
    expect(JSON.stringify(record)).not.toContain('12345678Z');
  });

  test('audits a view of the ID number', async () => {
    const { record, numberPath } = await createCollectedParcel();

    expect((await admin.get(numberPath)).body).toEqual({ idNumber: '12345678Z' });

    const { body } = await admin.get(`/admin/audit-entries?targetId=${record.id}`);
    expect(body.items).toMatchObject([{ action: 'shipment.id_number_viewed', actorUserId: admin.user.id }]);
  });

  test('withholds the ID number after 90 days', async () => {
    const { numberPath } = await createCollectedParcel();
    server.clock.advance({ days: 90 });
    const laterAdmin = await server.signInAdmin();

    expect((await laterAdmin.get(numberPath)).status).toBe(404);
  });
});
