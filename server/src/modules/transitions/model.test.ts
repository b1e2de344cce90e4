import fc from 'fast-check';
import { expect, test } from 'vitest';
import { generatePhone, getWrongCode, retrievePickupCode, setUpTestServer, START_TIME } from '../../../test/suite';

const { clock, createPoint, createShipment, signIn, signInMerchant, signInOperator } = await setUpTestServer();

const PARCEL_SIZES = ['S', 'M', 'L'];
const LOCKER_SIZES = { A1: 'M', A2: 'L' };
const FITTING_LOCKERS = { S: ['A1', 'A2'], M: ['A1', 'A2'], L: ['A2'] };

const isBeforeArrival = ({ status }) => status === 'created' || status === 'in_transit';

function canUseLocker({ model, parcel, lockerLabel }) {
  return (
    FITTING_LOCKERS[parcel.size].includes(lockerLabel) &&
    model.parcels.every((other) => other === parcel || other.lockerLabel !== lockerLabel)
  );
}

/** The reference model. `predict` returns the changes to the parcel, or false if the server must refuse. */
const OPERATIONS = {
  dispatch: {
    predict: ({ parcel }) => isBeforeArrival(parcel) && { status: 'in_transit' },
    send: ({ merchant, parcel }) => merchant.post(`/shipments/${parcel.id}/dispatch`),
  },
  cancel: {
    predict: ({ parcel }) => (isBeforeArrival(parcel) || parcel.status === 'cancelled') && { status: 'cancelled' },
    send: ({ merchant, parcel }) => merchant.post(`/shipments/${parcel.id}/cancel`),
  },
  receive: {
    predict: (step) =>
      isBeforeArrival(step.parcel) &&
      canUseLocker(step) && { status: 'ready', lockerLabel: step.lockerLabel, readyDay: step.model.day },
    send: ({ operator, parcel, lockerId }) => operator.post('/receive', { trackingNo: parcel.trackingNo, lockerId }),
  },
  reassignLocker: {
    predict: (step) => step.parcel.status === 'ready' && canUseLocker(step) && { lockerLabel: step.lockerLabel },
    send: ({ operator, parcel, lockerId }) => operator.post(`/inventory/${parcel.id}/reassign-locker`, { lockerId }),
  },
  handOver: {
    predict: ({ parcel }) => parcel.status === 'ready' && { status: 'delivered', lockerLabel: null },
    send: ({ operator, parcel }) => operator.post('/handover', { shipmentId: parcel.id, code: parcel.code }),
  },
  handOverWithWrongCode: {
    predict: () => false,
    send: ({ operator, parcel }) =>
      operator.post('/handover', { shipmentId: parcel.id, code: getWrongCode(parcel.code) }),
  },
  releaseForReturn: {
    predict: ({ model, parcel }) =>
      parcel.status === 'ready' && model.day - parcel.readyDay >= 14 && { status: 'returned', lockerLabel: null },
    send: ({ operator, parcel }) => operator.post(`/inventory/${parcel.id}/return`),
  },
};

const stepArbitrary = fc.record({
  // Receipts are weighted up, so that most parcels reach the states after arrival.
  operationName: fc.constantFrom('receive', 'receive', ...Object.keys(OPERATIONS)),
  parcelIndex: fc.nat(PARCEL_SIZES.length - 1),
  lockerLabel: fc.constantFrom(...Object.keys(LOCKER_SIZES)),
  elapsedDays: fc.constantFrom(0, 0, 1, 7),
});

async function createScenario() {
  clock.set(START_TIME);
  const point = await createPoint({ lockerSizes: LOCKER_SIZES });
  const operator = await signInOperator({ point, contact: generatePhone() });
  const merchant = await signInMerchant({ contact: generatePhone() });
  const parcels = [];
  for (const size of PARCEL_SIZES) {
    const { id, trackingNo, recipientPhone } = await createShipment({
      point,
      merchant,
      size,
      recipientPhone: generatePhone(),
    });
    parcels.unshift({ id, trackingNo, recipientPhone, size, status: 'created', lockerLabel: null, code: '000000' });
  }
  return { point, operator, merchant, model: { day: 0, parcels } };
}

async function readServerState({ merchant, operator }) {
  const [shipments, inventory] = await Promise.all([merchant.get('/shipments'), operator.get('/inventory')]);
  return shipments.body.items.map(({ id, status }) => ({
    status,
    lockerLabel: inventory.body.items.find(({ shipmentId }) => shipmentId === id)?.lockerLabel ?? null,
  }));
}

test('agrees with a reference model over random operations', async () => {
  const reachedStatuses = new Set();

  async function runSteps(steps) {
    const scenario = await createScenario();
    for (const { operationName, parcelIndex, lockerLabel, elapsedDays } of steps) {
      scenario.model.day += elapsedDays;
      clock.advance({ days: elapsedDays });
      const parcel = scenario.model.parcels[parcelIndex];
      const step = { ...scenario, parcel, lockerLabel, lockerId: scenario.point.lockerIds[lockerLabel] };
      const changes = OPERATIONS[operationName].predict(step);

      const { status } = await OPERATIONS[operationName].send(step);

      expect(status).toBeOneOf(changes ? [200, 204] : [409, 422]);
      Object.assign(parcel, changes);
      expect(scenario.model.parcels).toMatchObject(await readServerState(scenario));
      reachedStatuses.add(parcel.status);
      if (changes.status === 'ready') {
        parcel.code = await retrievePickupCode(await signIn(parcel.recipientPhone), parcel.id);
      }
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }), runSteps), {
    seed: 20270108,
    numRuns: 12,
  });
  expect(reachedStatuses.size).toBe(6);
});
