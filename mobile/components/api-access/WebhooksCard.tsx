import type { CreatedWebhookEndpoint, WebhookDelivery, WebhookEndpoint } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { AddEndpointDialog } from './AddEndpointDialog';
import { IntegrationCard } from './IntegrationCard';
import { RemovableRow } from './RemovableRow';
import { SecretCard } from './SecretCard';
import { AppText, Button, Dialog, ErrorBanner } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useEndpointRemoval } from '@/hooks/useApiAccess';
import { formatDateTime } from '@/lib/format';
import { showSnackbar } from '@/store/snackbar';

function LastDelivery({ delivery }: { delivery: WebhookDelivery | null }): ReactElement {
  if (!delivery) {
    return <AppText variant="caption">Nothing sent yet</AppText>;
  }
  return (
    <>
      <AppText variant="captionStrong" color={delivery.error ? COLORS.dangerText : COLORS.success}>
        {delivery.error ? `Last delivery failed: ${delivery.error}` : 'Last delivery succeeded'}
      </AppText>
      <AppText variant="caption">{formatDateTime(delivery.at)}</AppText>
    </>
  );
}

interface RemoveDialogProps {
  endpoint: WebhookEndpoint;
  onRemoved: () => void;
  onCancel: () => void;
}

function RemoveDialog({ endpoint, onRemoved, onCancel }: RemoveDialogProps): ReactElement {
  const removal = useEndpointRemoval(onRemoved);
  return (
    <Dialog
      isDestructive
      icon="link-off"
      title="Remove this endpoint?"
      message={`${endpoint.url} gets no more status updates.`}
      confirmLabel="Remove"
      isPending={removal.isPending}
      onConfirm={() => removal.submit(endpoint.id)}
      onCancel={onCancel}
    >
      <ErrorBanner error={removal.error} />
    </Dialog>
  );
}

export function WebhooksCard({ endpoints }: { endpoints: WebhookEndpoint[] }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const [addedEndpoint, setAddedEndpoint] = useState<CreatedWebhookEndpoint | null>(null);
  const [endpointToRemove, setEndpointToRemove] = useState<WebhookEndpoint | null>(null);

  function handleAdded(endpoint: CreatedWebhookEndpoint): void {
    setIsAdding(false);
    setAddedEndpoint(endpoint);
  }

  function handleRemoved(): void {
    if (addedEndpoint?.id === endpointToRemove?.id) {
      setAddedEndpoint(null);
    }
    setEndpointToRemove(null);
    showSnackbar('Endpoint removed');
  }

  return (
    <IntegrationCard
      icon="webhook"
      color={COLORS.selection}
      title="Webhooks"
      subtitle="Tell your store each time a status changes."
    >
      {endpoints.map((endpoint) => (
        <RemovableRow
          key={endpoint.id}
          title={endpoint.url}
          removeLabel={`Remove ${endpoint.url}`}
          onRemove={() => setEndpointToRemove(endpoint)}
        >
          <LastDelivery delivery={endpoint.lastDelivery} />
        </RemovableRow>
      ))}
      {addedEndpoint ? (
        <SecretCard title="Your signing secret" secret={addedEndpoint.secret} onDone={() => setAddedEndpoint(null)} />
      ) : (
        <Button label="Add endpoint" icon="add" variant="secondary" size="medium" onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <AddEndpointDialog onAdded={handleAdded} onCancel={() => setIsAdding(false)} />}
      {endpointToRemove && (
        <RemoveDialog
          endpoint={endpointToRemove}
          onRemoved={handleRemoved}
          onCancel={() => setEndpointToRemove(null)}
        />
      )}
    </IntegrationCard>
  );
}
