import type { ShipmentStatus } from '@cornerpost/contracts';
import { Box, ThemeIcon } from '@mantine/core';
import addUrl from '@material-design-icons/svg/filled/add.svg?inline';
import arrowBackUrl from '@material-design-icons/svg/filled/arrow_back.svg?inline';
import assignmentReturnUrl from '@material-design-icons/svg/filled/assignment_return.svg?inline';
import badgeUrl from '@material-design-icons/svg/filled/badge.svg?inline';
import blockUrl from '@material-design-icons/svg/filled/block.svg?inline';
import cancelUrl from '@material-design-icons/svg/filled/cancel.svg?inline';
import chatUrl from '@material-design-icons/svg/filled/chat.svg?inline';
import checkUrl from '@material-design-icons/svg/filled/check.svg?inline';
import checkCircleUrl from '@material-design-icons/svg/filled/check_circle.svg?inline';
import chevronLeftUrl from '@material-design-icons/svg/filled/chevron_left.svg?inline';
import chevronRightUrl from '@material-design-icons/svg/filled/chevron_right.svg?inline';
import closeUrl from '@material-design-icons/svg/filled/close.svg?inline';
import dashboardUrl from '@material-design-icons/svg/filled/dashboard.svg?inline';
import deleteUrl from '@material-design-icons/svg/filled/delete.svg?inline';
import downloadUrl from '@material-design-icons/svg/filled/download.svg?inline';
import editUrl from '@material-design-icons/svg/filled/edit.svg?inline';
import errorOutlineUrl from '@material-design-icons/svg/filled/error_outline.svg?inline';
import groupUrl from '@material-design-icons/svg/filled/group.svg?inline';
import historyUrl from '@material-design-icons/svg/filled/history.svg?inline';
import inventory2Url from '@material-design-icons/svg/filled/inventory_2.svg?inline';
import localShippingUrl from '@material-design-icons/svg/filled/local_shipping.svg?inline';
import logoutUrl from '@material-design-icons/svg/filled/logout.svg?inline';
import mailUrl from '@material-design-icons/svg/filled/mail.svg?inline';
import notificationsUrl from '@material-design-icons/svg/filled/notifications.svg?inline';
import notificationsOffUrl from '@material-design-icons/svg/filled/notifications_off.svg?inline';
import personAddUrl from '@material-design-icons/svg/filled/person_add.svg?inline';
import receiptLongUrl from '@material-design-icons/svg/filled/receipt_long.svg?inline';
import searchUrl from '@material-design-icons/svg/filled/search.svg?inline';
import searchOffUrl from '@material-design-icons/svg/filled/search_off.svg?inline';
import shoppingBagUrl from '@material-design-icons/svg/filled/shopping_bag.svg?inline';
import storefrontUrl from '@material-design-icons/svg/filled/storefront.svg?inline';
import uploadFileUrl from '@material-design-icons/svg/filled/upload_file.svg?inline';
import visibilityUrl from '@material-design-icons/svg/filled/visibility.svg?inline';
import vpnKeyUrl from '@material-design-icons/svg/filled/vpn_key.svg?inline';
import type { ReactNode } from 'react';

const ICON_URLS = {
  add: addUrl,
  arrow_back: arrowBackUrl,
  assignment_return: assignmentReturnUrl,
  badge: badgeUrl,
  block: blockUrl,
  cancel: cancelUrl,
  chat: chatUrl,
  check: checkUrl,
  check_circle: checkCircleUrl,
  chevron_left: chevronLeftUrl,
  chevron_right: chevronRightUrl,
  close: closeUrl,
  dashboard: dashboardUrl,
  delete: deleteUrl,
  download: downloadUrl,
  edit: editUrl,
  error_outline: errorOutlineUrl,
  group: groupUrl,
  history: historyUrl,
  inventory_2: inventory2Url,
  local_shipping: localShippingUrl,
  logout: logoutUrl,
  mail: mailUrl,
  notifications: notificationsUrl,
  notifications_off: notificationsOffUrl,
  person_add: personAddUrl,
  receipt_long: receiptLongUrl,
  search: searchUrl,
  search_off: searchOffUrl,
  shopping_bag: shoppingBagUrl,
  storefront: storefrontUrl,
  upload_file: uploadFileUrl,
  visibility: visibilityUrl,
  vpn_key: vpnKeyUrl,
};

export type IconName = keyof typeof ICON_URLS;

export const STATUS_ICONS: Record<ShipmentStatus, IconName> = {
  created: 'receipt_long',
  in_transit: 'local_shipping',
  ready: 'inventory_2',
  delivered: 'check_circle',
  cancelled: 'cancel',
  returned: 'assignment_return',
};

/** A decorative Material icon in the colour of the surrounding text. */
export function Icon({ name, size = 20 }: { name: IconName; size?: number }): ReactNode {
  const style = {
    mask: `url("${ICON_URLS[name]}") center / contain`,
    forcedColorAdjust: 'preserve-parent-color',
  } as const;
  return <Box component="span" display="block" flex="none" w={size} h={size} bg="currentColor" style={style} />;
}

export function IconTile({ name, color, size = 38 }: { name: IconName; color: string; size?: number }): ReactNode {
  return (
    <ThemeIcon variant="light" color={color} size={size} radius={size * 0.3}>
      <Icon name={name} size={size * 0.54} />
    </ThemeIcon>
  );
}
