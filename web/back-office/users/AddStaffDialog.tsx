import { codeRequestSchema, type Page, type User } from '@cornerpost/contracts';
import { TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormDialog } from '../components/Dialogs';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { http } from '../lib/http';
import { RolesDialog, type RoleGrant } from './RolesDialog';

/** Looks the contact up first: saving replaces a user's roles, so the admin must see the current ones. */
export function AddStaffDialog({ grant, onClose }: { grant?: RoleGrant; onClose: () => void }): ReactNode {
  const form = useSchemaForm(codeRequestSchema, { contact: '' });
  const lookup = useMutation({
    mutationFn: async (search: string) => (await http.get<Page<User>>('/admin/users', { params: { search } })).data,
  });

  if (lookup.isSuccess) {
    return <RolesDialog contact={lookup.variables} user={lookup.data.items[0]} grant={grant} onClose={onClose} />;
  }
  return (
    <FormDialog
      icon="person_add"
      title="Add staff"
      description="Enter the contact that they will sign in with."
      submitLabel="Continue"
      request={lookup}
      onSubmit={form.onSubmit(({ contact }) => lookup.mutate(contact.value))}
      onClose={onClose}
    >
      <TextInput label="E-mail or phone number" autoComplete="off" data-autofocus {...form.getInputProps('contact')} />
    </FormDialog>
  );
}
