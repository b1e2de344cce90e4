import type { Role } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { ChoiceTiles, SectionLabel, type ChoiceOption } from '@/components/core';
import { switchRole } from '@/hooks/useProfile';
import type { TabRole } from '@/store/session';

const ROLE_OPTIONS: ChoiceOption<TabRole>[] = [
  { value: 'recipient', label: 'Recipient', icon: 'inventory-2' },
  { value: 'operator', label: 'Operator', icon: 'storefront' },
  { value: 'merchant', label: 'Merchant', icon: 'local-shipping' },
];

/** Renders nothing for a user who is only a recipient. */
export function RoleSwitcher({ roles, activeRole }: { roles: Role[]; activeRole: TabRole }): ReactElement | null {
  const options = ROLE_OPTIONS.filter(({ value }) => roles.includes(value));
  if (options.length < 2) {
    return null;
  }
  return (
    <>
      <SectionLabel>Use the app as</SectionLabel>
      <ChoiceTiles label="Use the app as" options={options} value={activeRole} onChange={switchRole} />
    </>
  );
}
