import { DELETION_CONFIRMATION_WORD } from '@cornerpost/contracts';
import { useState, type ReactElement } from 'react';
import { BottomActionBar, Button, ErrorBanner, Field, QueryBoundary, Screen, Skeletons } from '@/components/core';
import { DeletionConsequences, OpenParcelsWarning } from '@/components/settings';
import { useParcels } from '@/hooks/useParcels';
import { useAccountDeletion } from '@/hooks/useProfile';

export default function DeleteAccountRoute(): ReactElement {
  const parcelsQuery = useParcels();
  const deletion = useAccountDeletion();
  const [typedWord, setTypedWord] = useState('');
  // The cached list can lack a parcel that has just arrived, and the user must be warned about it before confirming.
  const currentParcels = parcelsQuery.isFetchedAfterMount && !parcelsQuery.error ? parcelsQuery.data : undefined;
  const isConfirmed = currentParcels !== undefined && typedWord.trim() === DELETION_CONFIRMATION_WORD;

  const footer = (
    <BottomActionBar
      hint={currentParcels && !isConfirmed ? `Type ${DELETION_CONFIRMATION_WORD} above to continue` : undefined}
      banner={<ErrorBanner error={deletion.error} />}
    >
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={!isConfirmed}
        isPending={deletion.isPending}
        onPress={deletion.submit}
      />
    </BottomActionBar>
  );

  return (
    <Screen title="Delete account" hasBackButton footer={footer}>
      <QueryBoundary query={{ ...parcelsQuery, data: currentParcels }} skeleton={<Skeletons count={2} />}>
        {(parcels) => (
          <>
            <OpenParcelsWarning parcels={parcels} />
            <DeletionConsequences />
            <Field
              label={`Type ${DELETION_CONFIRMATION_WORD} to confirm`}
              value={typedWord}
              onChangeText={setTypedWord}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
