import { CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { LockBanner } from './LockBanner';
import { Button, CodeInput, CompactRow, ErrorBanner, IconTile } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useCodeEntry, type VerificationPurpose } from '@/hooks/useVerification';
import { formatErrorText } from '@/lib/errorText';
import { formatContact, formatCountdown } from '@/lib/format';
import { hasErrorCode } from '@/lib/requestError';
import type { SentCode } from '@/store/sentCode';

const CHANNEL_BY_KIND = {
  phone: { name: 'WhatsApp', icon: 'chat' },
  email: { name: 'e-mail', icon: 'mail' },
} as const;

interface CodeFormProps {
  purpose: VerificationPurpose;
  sentCode: SentCode;
  onVerified?: () => void;
}

export function CodeForm({ purpose, sentCode, onVerified }: CodeFormProps): ReactElement {
  const entry = useCodeEntry(purpose, sentCode, onVerified);
  const channel = CHANNEL_BY_KIND[sentCode.contact.kind];
  const isLocked = entry.lockSecondsLeft > 0;
  const isCoolingDown = entry.resendSecondsLeft > 0 && !isLocked;
  const codeError = hasErrorCode(entry.error, 'invalid_sign_in_code', 'sign_in_code_expired')
    ? formatErrorText(entry.error)
    : undefined;

  return (
    <>
      <CompactRow
        leading={<IconTile icon={channel.icon} color={COLORS.success} />}
        title={formatContact(sentCode.contact)}
        subtitle={`Sent by ${channel.name}. The code is valid for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`}
      />
      <CodeInput
        label={`${CODE_LENGTH}-digit code`}
        value={entry.code}
        onChangeText={entry.changeCode}
        onComplete={entry.verifyCode}
        error={codeError}
        editable={!isLocked}
        autoComplete="one-time-code"
        autoFocus
      />
      <LockBanner secondsLeft={entry.lockSecondsLeft} />
      {!codeError && <ErrorBanner error={entry.error} />}
      <Button
        label="Continue"
        isPending={entry.isVerifying}
        isDisabled={entry.code.length < CODE_LENGTH}
        onPress={() => entry.verifyCode(entry.code)}
      />
      <Button
        variant="text"
        label={isCoolingDown ? `Resend code in ${formatCountdown(entry.resendSecondsLeft)}` : 'Resend code'}
        isPending={entry.isResending}
        isDisabled={isLocked || isCoolingDown}
        onPress={entry.resendCode}
      />
    </>
  );
}
