import { contactSchema, type Size } from '@cornerpost/contracts';
import type { OperatorCaller } from '@cornerpost/server/callers';
import type { Dependencies } from '@cornerpost/server/dependencies';
import { addLockers } from '@cornerpost/server/modules/lockers/service';
import { createMerchant } from '@cornerpost/server/modules/merchants/service';
import { createPoint } from '@cornerpost/server/modules/points/service';
import { assignRoles, grantAdminRole } from '@cornerpost/server/modules/roles/service';
import { updateProfile } from '@cornerpost/server/modules/users/service';
import { TEST_LOGINS, type TestLogin } from './logins';
import { buildPersonName } from './people';
import { SHOPS } from './shops';

const MERCHANT_NAMES = ['Librería Norte', 'Zapatos Alba', 'Té y Menta'];
const SHELF_SIZES: Size[] = ['S', 'S', 'M', 'M', 'M', 'M', 'L', 'L'];

export interface Network {
  merchantIds: string[];
  /** One for each point, in the order of SHOPS. */
  operators: OperatorCaller[];
}

async function seedPoints(deps: Dependencies, adminId: string): Promise<OperatorCaller[]> {
  const operators: OperatorCaller[] = [];
  for (const [index, shop] of SHOPS.entries()) {
    const { id: pointId } = await createPoint(deps, adminId, shop);
    const shelves = index % 2 === 0 ? ['A', 'B', 'C'] : ['A', 'B'];
    const lockers = shelves.flatMap((shelf) =>
      SHELF_SIZES.map((size, slot) => ({ label: `${shelf}${slot + 1}`, size })),
    );
    await addLockers(deps, adminId, pointId, lockers);

    const contact = contactSchema.parse(`shop${index + 1}@example.com`);
    const { id: userId } = await assignRoles(deps, adminId, { contact, roles: ['operator'], pointId });
    await updateProfile(deps, userId, { name: buildPersonName(index * 7) });
    operators.push({ userId, pointId });
  }
  return operators;
}

/** Creates the points with their lockers and operators, the merchants and the test logins. */
export async function seedNetwork(deps: Dependencies): Promise<Network> {
  const adminId = await grantAdminRole(deps, contactSchema.parse(TEST_LOGINS.admin.contact));
  const operators = await seedPoints(deps, adminId);
  const merchantIds: string[] = [];
  for (const name of MERCHANT_NAMES) {
    merchantIds.push((await createMerchant(deps, adminId, name)).id);
  }

  for (const { contact, name, roles, pointIndex = 0 } of Object.values<TestLogin>(TEST_LOGINS)) {
    const user = await assignRoles(deps, adminId, {
      contact: contactSchema.parse(contact),
      roles,
      pointId: operators[pointIndex]?.pointId,
      merchantId: merchantIds[0],
    });
    await updateProfile(deps, user.id, { name });
  }
  return { merchantIds, operators };
}
