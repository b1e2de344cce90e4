import type { ReactElement } from 'react';
import { ApiKeysCard, EmbedMapCard, StorePluginCard, WebhooksCard } from '@/components/api-access';
import { QueryBoundary, Screen, SettingsGroup, SettingsRow, Skeletons } from '@/components/core';
import { useApiAccess } from '@/hooks/useApiAccess';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useUser } from '@/store/session';

export default function ApiAccessRoute(): ReactElement {
  const apiAccessQuery = useApiAccess();
  const { openServerPage } = useDeviceActions();
  return (
    <Screen title="API access" subtitle={useUser()?.merchantName} hasBackButton onRefresh={apiAccessQuery.refetch}>
      <QueryBoundary query={apiAccessQuery} skeleton={<Skeletons variant="list" count={2} />}>
        {({ apiKeys, endpoints }) => (
          <>
            <ApiKeysCard apiKeys={apiKeys} />
            <WebhooksCard endpoints={endpoints} />
          </>
        )}
      </QueryBoundary>
      <EmbedMapCard />
      <StorePluginCard />
      <SettingsGroup>
        <SettingsRow
          icon="menu-book"
          title="API reference"
          subtitle="Opens in your browser"
          onPress={() => openServerPage('/docs')}
        />
      </SettingsGroup>
    </Screen>
  );
}
