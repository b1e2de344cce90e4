import type { User } from '@cornerpost/contracts';
import { roleAssignmentSchema, type RoleAssignment } from '@cornerpost/contracts/admin';
import { Checkbox, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { FormDialog } from '../components/Dialogs';
import { Banner } from '../components/Feedback';
import { useApiMutation } from '../hooks/useApi';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { ROLE_LABELS } from '../lib/format';
import { http } from '../lib/http';
import { DirectorySelect } from './DirectorySelect';

/** A role with its point or merchant. */
export type RoleGrant = { role: 'operator'; pointId: string } | { role: 'merchant'; merchantId: string };

interface RolesDialogProps {
  contact: string;
  /** Undefined if the contact has no account yet. */
  user?: User;
  /** Selected at first, in addition to the user's current roles. */
  grant?: RoleGrant;
  onClose: () => void;
}

function listLostAccess(user: User, { roles, pointId, merchantId }: Omit<RoleAssignment, 'contact'>): string[] {
  const keepsPoint = roles.includes('operator') && pointId === user.pointId;
  const keepsMerchant = roles.includes('merchant') && merchantId === user.merchantId;
  const losesAdmin = user.roles.includes('admin') && !roles.includes('admin');
  return [!keepsPoint && user.pointName, !keepsMerchant && user.merchantName, losesAdmin && 'the back office'].filter(
    (name) => typeof name === 'string',
  );
}

export function RolesDialog({ contact, user, grant, onClose }: RolesDialogProps): ReactNode {
  const { roles = [], pointId, merchantId } = { ...user, ...grant };
  const form = useSchemaForm(roleAssignmentSchema, {
    contact,
    roles: grant ? [...roles, grant.role] : roles,
    pointId,
    merchantId,
  });
  const save = useApiMutation(
    (assignment: RoleAssignment) => http.put('/admin/user-roles', { ...assignment, contact }),
    'Roles saved',
  );
  const lostAccess = user ? listLostAccess(user, form.values) : [];

  return (
    <FormDialog
      icon="badge"
      title={`Roles of ${contact}`}
      description={
        user
          ? 'Changes apply at once. Everyone can also receive parcels.'
          : 'This contact has no account yet. Saving creates one, ready for their first sign-in.'
      }
      submitLabel="Save roles"
      request={save}
      onSubmit={form.onSubmit((assignment) => save.mutate(assignment, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <Checkbox.Group label="Roles" {...form.getInputProps('roles')}>
        <Stack gap="sm" mt={4}>
          <Checkbox
            value="operator"
            label={ROLE_LABELS.operator}
            description="Receives and hands over parcels at one point"
          />
          <Checkbox value="merchant" label={ROLE_LABELS.merchant} description="Creates shipments for one merchant" />
          <Checkbox value="admin" label={ROLE_LABELS.admin} description="Runs the whole network in this back office" />
        </Stack>
      </Checkbox.Group>
      {form.values.roles.includes('operator') && (
        <DirectorySelect label="Works at point" apiPath="/admin/points" {...form.getInputProps('pointId')} />
      )}
      {form.values.roles.includes('merchant') && (
        <DirectorySelect label="Works for merchant" apiPath="/admin/merchants" {...form.getInputProps('merchantId')} />
      )}
      {lostAccess.length > 0 && (
        <Banner>They will lose access to {new Intl.ListFormat('en').format(lostAccess)}.</Banner>
      )}
    </FormDialog>
  );
}
