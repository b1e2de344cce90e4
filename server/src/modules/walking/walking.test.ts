import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const { signIn } = await setUpTestServer();

test('estimates 1.3 times the great circle at 4.8 km/h', async () => {
  const user = await signIn();

  // 0.01 degrees of latitude are 1,112 m.
  const { body } = await user.get('/route?from=41.39,2.17&to=41.40,2.17');

  expect(body).toEqual({ distanceMeters: 1446, durationSeconds: 1085 });
});

test('refuses a walk longer than 10 km', async () => {
  const user = await signIn();

  expect(await user.get('/route?from=41.33,2.17&to=41.40,2.17')).toMatchObject({
    status: 422,
    body: { code: 'route_too_long' },
  });
});
