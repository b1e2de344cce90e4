import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CodeBlock } from './CodeBlock';
import { Button, ButtonRow, Card, Row, useAnnouncement, useScrollIntoView } from '@/components/core';
import { COLORS } from '@/constants/design';
import { useDeviceActions } from '@/hooks/useDeviceActions';

interface SecretCardProps {
  title: string;
  secret: string;
  onDone: () => void;
}

/** Shows a new API key or signing secret, which the server sends only once. */
export function SecretCard({ title, secret, onDone }: SecretCardProps): ReactElement {
  const { copyText } = useDeviceActions();
  const { ref, scrollIntoView } = useScrollIntoView();
  useAnnouncement(title);
  return (
    <View ref={ref} onLayout={scrollIntoView}>
      <Card variant="row" tintColor={COLORS.selection}>
        <Row title={title} titleColor={COLORS.selection} subtitle="Copy it now. It is shown only once." />
        <CodeBlock>{secret}</CodeBlock>
        <ButtonRow>
          <Button label="Done" variant="secondary" size="medium" onPress={onDone} />
          <Button label="Copy" icon="content-copy" size="medium" onPress={() => copyText(secret)} />
        </ButtonRow>
      </Card>
    </View>
  );
}
