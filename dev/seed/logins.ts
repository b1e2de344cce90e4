import type { Role } from '@cornerpost/contracts';

export interface TestLogin {
  contact: string;
  name: string;
  description: string;
  roles: Role[];
  /** For an operator: an index into the seeded points. */
  pointIndex?: number;
}

/** Every merchant login works for the first seeded merchant. */
export const TEST_LOGINS = {
  recipient: {
    contact: 'recipient@example.com',
    name: 'Marta García',
    description: 'Recipient with parcels in every status',
    roles: [],
  },
  phoneRecipient: {
    contact: '+34600000001',
    name: 'Jordi Puig',
    description: 'Recipient who uses WhatsApp',
    roles: [],
  },
  operator: {
    contact: 'operator@example.com',
    name: 'Núria Ferrer',
    description: 'Operator at Papelería Girona, Barcelona',
    roles: ['operator'],
    pointIndex: 0,
  },
  secondOperator: {
    contact: 'operator2@example.com',
    name: 'Óscar Molina',
    description: 'Operator at Quiosco Diagonal, Barcelona',
    roles: ['operator'],
    pointIndex: 1,
  },
  merchant: {
    contact: 'merchant@example.com',
    name: 'Irene Salas',
    description: 'Merchant user of Librería Norte',
    roles: ['merchant'],
  },
  admin: {
    contact: 'admin@example.com',
    name: 'Álvaro Rey',
    description: 'Admin, for the back office',
    roles: ['admin'],
  },
  allRoles: {
    contact: 'all-roles@example.com',
    name: 'Carmen Vidal',
    description: 'All roles: Papelería Girona, Librería Norte and admin',
    roles: ['operator', 'merchant', 'admin'],
    pointIndex: 0,
  },
} satisfies Record<string, TestLogin>;
