import type { NotifyChannel, User } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { openContactForm } from './openContactForm';
import { Banner, SectionLabel, Segments, type ChoiceOption } from '@/components/core';
import { useProfileUpdate } from '@/hooks/useProfile';
import { showErrorSnackbar } from '@/store/snackbar';

const CHANNEL_OPTIONS: ChoiceOption<NotifyChannel>[] = [
  { value: 'whatsapp', label: 'WhatsApp' },
  { value: 'email', label: 'E-mail' },
];

const REQUIRED_CONTACTS = {
  whatsapp: { kind: 'phone', title: 'No phone number yet', message: 'Until you add one, notices come by e-mail.' },
  email: { kind: 'email', title: 'No e-mail address yet', message: 'Until you add one, notices come by WhatsApp.' },
} as const;

export function NoticeChannelPicker({ user }: { user: User }): ReactElement {
  const update = useProfileUpdate({ onError: showErrorSnackbar });
  const channel = update.pendingInput?.notifyChannel ?? user.notifyChannel;
  const { kind, title, message } = REQUIRED_CONTACTS[user.notifyChannel];
  return (
    <>
      <SectionLabel>Send my notices by</SectionLabel>
      <Segments
        label="Send my notices by"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={(notifyChannel) => update.submit({ notifyChannel })}
      />
      {user[kind] === null && (
        <Banner title={title} message={message} action={{ label: 'Add', onPress: () => openContactForm(kind) }} />
      )}
    </>
  );
}
