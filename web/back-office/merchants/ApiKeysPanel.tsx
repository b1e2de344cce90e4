import { PALETTE, type ApiKey, type List } from '@cornerpost/contracts';
import { useState, type ReactNode } from 'react';
import { SmallButton } from '../components/Buttons';
import { DataTable, TitleCell, type Column } from '../components/DataTable';
import { ConfirmDialog } from '../components/Dialogs';
import { EmptyMessage, QueryResult } from '../components/Feedback';
import { Panel } from '../components/Panel';
import { useApiQuery } from '../hooks/useApi';
import { formatTimestamp } from '../lib/format';
import { http } from '../lib/http';

export function ApiKeysPanel({ merchantId }: { merchantId: string }): ReactNode {
  const apiPath = `/admin/merchants/${merchantId}/api-keys`;
  const query = useApiQuery<List<ApiKey>>(apiPath);
  const [keyToRevoke, setKeyToRevoke] = useState<ApiKey | null>(null);

  const columns: Column<ApiKey>[] = [
    {
      header: 'Key',
      renderCell: ({ lastFour, createdAt }) => (
        <TitleCell title={`•••• ${lastFour}`} subtitle={`Created ${formatTimestamp(createdAt)}`} />
      ),
    },
    {
      header: 'Actions',
      width: 130,
      align: 'right',
      renderCell: (apiKey) => (
        <SmallButton color={PALETTE.dangerText} onClick={() => setKeyToRevoke(apiKey)}>
          Revoke
        </SmallButton>
      ),
    },
  ];
  return (
    <Panel title="API keys" isFlush>
      <QueryResult query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable columns={columns} rows={items} hidesHeaders />
          ) : (
            <EmptyMessage
              icon="vpn_key"
              title="No API keys"
              description="Staff create them in the app, under API access."
            />
          )
        }
      </QueryResult>
      {keyToRevoke && (
        <ConfirmDialog
          icon="vpn_key"
          title={`Revoke the key ending in ${keyToRevoke.lastFour}?`}
          description="Any store that uses it stops working at once. This cannot be undone."
          submitLabel="Revoke"
          sendRequest={() => http.delete(`${apiPath}/${keyToRevoke.id}`)}
          successMessage="Key revoked"
          onClose={() => setKeyToRevoke(null)}
        />
      )}
    </Panel>
  );
}
