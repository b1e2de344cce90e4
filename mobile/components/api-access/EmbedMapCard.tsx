import { getEmbedSnippet } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { CodeBlock } from './CodeBlock';
import { IntegrationCard } from './IntegrationCard';
import { Button, ButtonRow } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useServices } from '@/context/services';
import { useDeviceActions } from '@/hooks/useDeviceActions';

export function EmbedMapCard(): ReactElement {
  const snippet = getEmbedSnippet(useServices().apiUrl);
  const { copyText, shareText } = useDeviceActions();
  return (
    <IntegrationCard
      icon="map"
      color={COLORS.success}
      title="Embed map"
      subtitle="Paste this into your checkout, so that customers choose their point."
    >
      <CodeBlock>{snippet}</CodeBlock>
      <ButtonRow>
        <Button
          label="Copy snippet"
          icon="content-copy"
          variant="secondary"
          size="medium"
          onPress={() => copyText(snippet, 'Snippet copied')}
        />
        <Button
          label="Share"
          accessibilityLabel="Share snippet"
          icon="ios-share"
          variant="secondary"
          size="medium"
          onPress={() => shareText(snippet)}
        />
      </ButtonRow>
    </IntegrationCard>
  );
}
