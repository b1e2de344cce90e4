import { describe, expect, test } from 'vitest';
import { findTablesHolding, getWrongCode, setUpTestServer } from '../../../test/suite';

const { clock, createReadyParcel, databaseUrl, queryRows, signInAdmin, signInOperator } = await setUpTestServer();

/** Alternates lookup and confirmation, which share the counters. Returns each attempt's triesLeft or error code. */
async function enterWrongCodes({ operator, code }, attemptCount, shipmentId = undefined) {
  const outcomes = [];
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const path = attempt % 2 === 0 ? '/handover/lookup' : '/handover';
    const { body } = await operator.post(path, { code: getWrongCode(code), shipmentId });
    outcomes.push(body.triesLeft ?? body.code);
  }
  return outcomes;
}

async function getLookupStatus(operator, code) {
  return (await operator.post('/handover/lookup', { code })).status;
}

describe('without a selected parcel', () => {
  test('locks on the fifth wrong code', async () => {
    expect(await enterWrongCodes(await createReadyParcel(), 5)).toEqual([4, 3, 2, 1, 'pickup_locked']);
  });

  test.each([
    [599, 423],
    [600, 200],
  ])('answers the right code %d seconds after the lock with %d', async (seconds, expectedStatus) => {
    const parcel = await createReadyParcel();
    await enterWrongCodes(parcel, 4);
    clock.advance({ minutes: 5 });
    await enterWrongCodes(parcel, 1);
    clock.advance({ seconds });

    expect(await getLookupStatus(parcel.operator, parcel.code)).toBe(expectedStatus);
  });

  test('does not lock a colleague', async () => {
    const parcel = await createReadyParcel();
    await enterWrongCodes(parcel, 5);

    expect(await getLookupStatus(await signInOperator({ point: parcel.point }), parcel.code)).toBe(200);
  });

  test('stops counting a wrong code after 10 minutes', async () => {
    const parcel = await createReadyParcel();
    await enterWrongCodes(parcel, 4);
    clock.advance({ minutes: 10 });

    expect(await enterWrongCodes(parcel, 1)).toEqual([4]);
  });

  test('resets the count on a completed hand-over', async () => {
    const parcel = await createReadyParcel();
    await enterWrongCodes(parcel, 4);
    await parcel.operator.post('/handover', { code: parcel.code });

    expect(await enterWrongCodes(parcel, 1)).toEqual([4]);
  });

  test('keeps the count on a successful lookup', async () => {
    const parcel = await createReadyParcel();
    await enterWrongCodes(parcel, 3);
    await getLookupStatus(parcel.operator, parcel.code);

    expect(await enterWrongCodes(parcel, 1)).toEqual([1]);
  });

  test('gives thirty parallel wrong codes five tries', async () => {
    const parcel = await createReadyParcel();

    const outcomes = await Promise.all(Array.from({ length: 30 }, () => enterWrongCodes(parcel, 1)));

    expect(outcomes.flat().sort()).toEqual([1, 2, 3, 4, ...Array(26).fill('pickup_locked')]);
  });
});

describe('with a selected parcel', () => {
  async function createLockedParcel() {
    const parcel = await createReadyParcel();
    await enterWrongCodes(parcel, 5, parcel.shipment.id);
    return parcel;
  }

  test('locks on the fifth wrong code', async () => {
    const parcel = await createReadyParcel();

    expect(await enterWrongCodes(parcel, 5, parcel.shipment.id)).toEqual([4, 3, 2, 1, 'pickup_locked']);
  });

  test('refuses the right code from any operator, however much later', async () => {
    const { point, code } = await createLockedParcel();
    clock.advance({ days: 5 });

    expect(await getLookupStatus(await signInOperator({ point }), code)).toBe(423);
  });

  test("leaves the point's other parcels collectable", async () => {
    const { point, operator } = await createLockedParcel();
    const { code } = await createReadyParcel({ point, operator });

    expect(await getLookupStatus(operator, code)).toBe(200);
  });

  test('marks the parcel as locked in the inventory', async () => {
    const { operator } = await createLockedParcel();

    expect((await operator.get('/inventory')).body.items).toMatchObject([{ isLocked: true }]);
  });

  test('gives thirty parallel wrong codes from three operators five tries', async () => {
    const { point, shipment, code } = await createReadyParcel();
    const operators = await Promise.all([1, 2, 3].map(() => signInOperator({ point })));

    const outcomes = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        enterWrongCodes({ operator: operators[index % 3], code }, 1, shipment.id),
      ),
    );

    expect(outcomes.flat().sort()).toEqual([1, 2, 3, 4, ...Array(26).fill('pickup_locked')]);
  });
});

describe('ID verification', () => {
  function verifyId({ operator, shipment }) {
    return operator.post(`/inventory/${shipment.id}/verify-id`, { idNumber: 'X1234567L' });
  }

  test('clears the locks of both the parcel and the operator', async () => {
    const parcel = await createReadyParcel();
    await enterWrongCodes(parcel, 5, parcel.shipment.id);
    await enterWrongCodes(parcel, 5);

    await verifyId(parcel);

    expect(await getLookupStatus(parcel.operator, parcel.code)).toBe(200);
  });

  test('is audited', async () => {
    const parcel = await createReadyParcel();

    await verifyId(parcel);

    expect(
      await queryRows('select action, actor_user_id from audit_entries where target_id = $1', [parcel.shipment.id]),
    ).toEqual([{ action: 'shipment.id_verified', actor_user_id: parcel.operator.user.id }]);
  });

  test('records the document number for admins', async () => {
    const [parcel, admin] = await Promise.all([createReadyParcel(), signInAdmin()]);

    await verifyId(parcel);

    const [document] = (await admin.get(`/admin/shipments/${parcel.shipment.id}`)).body.idDocuments;
    expect((await admin.get(`/admin/id-documents/${document.id}/number`)).body).toEqual({ idNumber: 'X1234567L' });
  });

  test('stores the document number only encrypted', async () => {
    await verifyId(await createReadyParcel());

    expect(await findTablesHolding(databaseUrl, 'X1234567L')).toEqual([]);
  });
});
