import type { ApiKey } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { IntegrationCard } from './IntegrationCard';
import { RemovableRow } from './RemovableRow';
import { SecretCard } from './SecretCard';
import { AppText, Button, Dialog, ErrorBanner } from '@/components/core';
import { useApiKeyCreation, useApiKeyRevocation } from '@/hooks/useApiAccess';
import { formatDateTime } from '@/lib/format';
import { showSnackbar } from '@/store/snackbar';

interface RevokeDialogProps {
  apiKey: ApiKey;
  onRevoked: () => void;
  onCancel: () => void;
}

function RevokeDialog({ apiKey, onRevoked, onCancel }: RevokeDialogProps): ReactElement {
  const revocation = useApiKeyRevocation(onRevoked);
  return (
    <Dialog
      isDestructive
      icon="key-off"
      title="Revoke this key?"
      message={`Anything that uses the key ending in ${apiKey.lastFour} stops working at once.`}
      confirmLabel="Revoke"
      isPending={revocation.isPending}
      onConfirm={() => revocation.submit(apiKey.id)}
      onCancel={onCancel}
    >
      <ErrorBanner error={revocation.error} />
    </Dialog>
  );
}

export function ApiKeysCard({ apiKeys }: { apiKeys: ApiKey[] }): ReactElement {
  const creation = useApiKeyCreation();
  const [keyToRevoke, setKeyToRevoke] = useState<ApiKey | null>(null);

  function handleRevoked(): void {
    if (creation.result?.id === keyToRevoke?.id) {
      creation.reset();
    }
    setKeyToRevoke(null);
    showSnackbar('Key revoked');
  }

  return (
    <IntegrationCard icon="vpn-key" title="API keys" subtitle="Let your store create shipments.">
      {apiKeys.map((apiKey) => (
        <RemovableRow
          key={apiKey.id}
          title={`Key ending in ${apiKey.lastFour}`}
          removeLabel={`Revoke key ending in ${apiKey.lastFour}`}
          onRemove={() => setKeyToRevoke(apiKey)}
        >
          <AppText variant="caption">Created {formatDateTime(apiKey.createdAt)}</AppText>
        </RemovableRow>
      ))}
      <ErrorBanner error={creation.error} />
      {creation.result ? (
        <SecretCard title="Your new API key" secret={creation.result.key} onDone={creation.reset} />
      ) : (
        <Button label="Create key" icon="add" size="medium" isPending={creation.isPending} onPress={creation.submit} />
      )}
      {keyToRevoke && (
        <RevokeDialog apiKey={keyToRevoke} onRevoked={handleRevoked} onCancel={() => setKeyToRevoke(null)} />
      )}
    </IntegrationCard>
  );
}
