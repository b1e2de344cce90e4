import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const { createReadyParcel, queryRows } = await setUpTestServer();

/** Makes the next receipt draw a code that its point already has. A sequence survives the rollback. */
function forceOneCodeCollision() {
  return queryRows(`
    create sequence receipt_attempts;
    create function copy_existing_code() returns trigger language plpgsql as $$
    begin
      if nextval('receipt_attempts') = 1 then
        new.pickup_code_hash = (select pickup_code_hash from shipments where status = 'ready');
      end if;
      return new;
    end $$;
    create trigger copy_existing_code before update of status on shipments
    for each row execute function copy_existing_code()`);
}

test('draws another code when the point already has the first one', async () => {
  const { point, operator } = await createReadyParcel();
  await forceOneCodeCollision();

  const { shipment, code } = await createReadyParcel({ point, operator });

  expect(await queryRows('select last_value from receipt_attempts')).toEqual([{ last_value: '2' }]);
  expect((await operator.post('/handover/lookup', { code })).body.shipmentId).toBe(shipment.id);
});
