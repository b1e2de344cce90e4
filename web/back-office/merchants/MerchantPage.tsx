import type { Merchant } from '@cornerpost/contracts/admin';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { ActivationButton } from '../components/ActivationButton';
import { ActiveBadge } from '../components/Badges';
import { AuditLogButton } from '../components/Buttons';
import { QueryResult } from '../components/Feedback';
import { Icon } from '../components/Icon';
import { PageLayout, SplitLayout } from '../components/PageLayout';
import { useRouteResource } from '../hooks/useApi';
import { StaffPanel } from '../users/StaffPanel';
import { ApiKeysPanel } from './ApiKeysPanel';
import { MerchantNameDialog } from './MerchantNameDialog';
import { RecentShipmentsPanel } from './RecentShipmentsPanel';

function MerchantDetail({ merchant }: { merchant: Merchant }): ReactNode {
  const [isRenaming, renameDialog] = useDisclosure();
  const actions = (
    <>
      <AuditLogButton targetId={merchant.id} />
      <ActivationButton
        apiPath={`/admin/merchants/${merchant.id}`}
        resource={merchant}
        warning="Its staff and API keys can no longer create shipments."
      />
      <Button leftSection={<Icon name="edit" />} onClick={renameDialog.open}>
        Rename
      </Button>
    </>
  );
  return (
    <PageLayout
      title={merchant.name}
      subtitle="Merchant"
      badges={<ActiveBadge isActive={merchant.active} />}
      parentPath="/merchants"
      actions={actions}
    >
      <SplitLayout aside={<ApiKeysPanel merchantId={merchant.id} />}>
        <StaffPanel
          grant={{ role: 'merchant', merchantId: merchant.id }}
          emptyText="Staff create this merchant’s shipments and API keys in the app."
        />
        <RecentShipmentsPanel merchantId={merchant.id} />
      </SplitLayout>
      {isRenaming && (
        <MerchantNameDialog merchant={merchant} onSaved={renameDialog.close} onClose={renameDialog.close} />
      )}
    </PageLayout>
  );
}

export function MerchantPage(): ReactNode {
  const query = useRouteResource<Merchant>('/admin/merchants');
  return <QueryResult query={query}>{(merchant) => <MerchantDetail merchant={merchant} />}</QueryResult>;
}
