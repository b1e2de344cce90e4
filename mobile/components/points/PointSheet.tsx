import { formatAddress, type Coordinates, type Point } from '@cornerpost/contracts';
import { BottomSheetFooter, BottomSheetScrollView, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapSheet } from './MapSheet';
import { PointDistance } from './PointDistance';
import type { MapLayout } from './useMapLayout';
import { IconButton, IconTile, LimitedFontScale, Row } from '@/components/core';
import { useAnnouncement } from '@/components/core/useAnnouncement';
import { OpenStateText, WeeklyHours } from '@/components/hours';
import { COLORS, SPACING } from '@/constants/design';
import { useIsCompact } from '@/hooks/useIsCompact';

// The sheet takes its footer as a component type, and would remount an inline one on every render.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

interface PointSheetProps {
  layout: MapLayout;
  point: Point;
  userCoordinates?: Coordinates | null;
  badgeLabel?: string;
  /** The main button. It stays in view while the rest scrolls. */
  action: ReactNode;
  onClose: () => void;
}

export function PointSheet({
  layout,
  point,
  userCoordinates,
  badgeLabel,
  action,
  onClose,
}: PointSheetProps): ReactElement {
  const isCompact = useIsCompact();
  useAnnouncement(point.name);
  const footer = (
    <View style={[styles.footer, { paddingBottom: layout.safeBottom + SPACING.stack }]}>
      <LimitedFontScale>{action}</LimitedFontScale>
    </View>
  );
  return (
    <FooterContext value={footer}>
      <MapSheet layout={layout} footerComponent={Footer} onClose={onClose}>
        <BottomSheetScrollView enableFooterMarginAdjustment>
          <View style={styles.content}>
            <Row
              leading={!isCompact && <IconTile icon="storefront" color={COLORS.selection} size={44} />}
              title={point.name}
              titleVariant="cardTitle"
              subtitle={formatAddress(point)}
              trailing={<IconButton icon="close" label="Back to the list of points" onPress={onClose} />}
            >
              <OpenStateText point={point} />
            </Row>
            {userCoordinates && <PointDistance from={userCoordinates} to={point} badgeLabel={badgeLabel} />}
            <WeeklyHours point={point} />
          </View>
        </BottomSheetScrollView>
      </MapSheet>
    </FooterContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.stack, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm, backgroundColor: COLORS.sheet },
});
