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
  const isConfirmed = typedWord.trim() === DELETION_CONFIRMATION_WORD;

  const footer = (
    <BottomActionBar
      hint={isConfirmed ? undefined : `Type ${DELETION_CONFIRMATION_WORD} above to continue`}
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

  // The field is inside the boundary, so nobody can confirm before the warning about their parcels is known.
  return (
    <Screen title="Delete account" hasBackButton footer={footer}>
      <QueryBoundary query={parcelsQuery} skeleton={<Skeletons count={2} />}>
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
