import type { FulfillmentAddressDTO } from '@medusajs/framework/types';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import type { NewShipment } from '../../modules/cornerpost/types';
import { buildOrderRef, type Order } from '../../orders';
import type { PickupMethodData } from '../../pickupData';

/** Customers usually leave out the country code. An unusable number is dropped, so that it cannot block the order. */
function getInternationalPhone({ phone, country_code }: Partial<FulfillmentAddressDTO>): string | null {
  const phoneNumber = parsePhoneNumberFromString(phone ?? '', country_code?.toUpperCase() as CountryCode | undefined);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function buildNewShipment(
  order: Order,
  method: PickupMethodData,
  hasWhatsAppConsent: boolean,
  address: Partial<FulfillmentAddressDTO> = {},
): NewShipment {
  return {
    orderRef: buildOrderRef(order),
    recipientName: [address.first_name?.trim(), address.last_name?.trim()].filter(Boolean).join(' '),
    recipientEmail: order.email?.toLowerCase() ?? null,
    recipientPhone: hasWhatsAppConsent ? getInternationalPhone(address) : null,
    pointId: method.cornerpost_point_id,
    size: method.size,
    requireId: method.require_id,
  };
}
