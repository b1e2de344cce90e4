import { formatAddress, formatLocalDateTime } from '@cornerpost/contracts';
import type { PhoneMessage, PickupNoticeContent } from './senders';
import { listHoursLines, toSingleLine } from './text';

interface Template {
  name: string;
  body: string;
  buttonLabel?: string;
}

interface TemplateParameters {
  body: string[];
  button?: string;
}

const PICKUP_DETAILS =
  'Address: {{3}}\nOpening hours: {{4}}\nCollect it by: {{5}}\nWhat to bring: {{6}}\n\n' +
  'Tap the button to see your pickup code, and show it at the counter.';

/** The templates as they are registered with Meta. Only the name and the parameters are sent. */
export const WHATSAPP_TEMPLATES: Record<PhoneMessage['kind'], Template> = {
  code: {
    name: 'sign_in_code',
    body: '{{1}} is your verification code. For your security, do not share this code.',
    buttonLabel: 'Copy code',
  },
  ready: {
    name: 'parcel_ready',
    body: `Your parcel from {{1}} is ready to collect at {{2}}.\n\n${PICKUP_DETAILS}`,
    buttonLabel: 'Show pickup code',
  },
  reminder: {
    name: 'parcel_reminder',
    body: `Your parcel from {{1}} is still waiting for you at {{2}}.\n\n${PICKUP_DETAILS}`,
    buttonLabel: 'Show pickup code',
  },
  delivered: {
    name: 'parcel_delivered',
    body: 'Your parcel from {{1}} was collected at {{2}}. If you did not expect this, contact the merchant and quote tracking number {{3}} to them.',
  },
};

// Together these keep the longest template within the 1,024 characters that a filled-in body may have.
const MAX_NAME_CHARACTERS = 80;
const MAX_ADDRESS_CHARACTERS = 240;
const MAX_HOURS_CHARACTERS = 340;

/** The Cloud API refuses a parameter that is empty or holds a line break, a tab or a run of spaces. */
function toParameter(text: string, maxLength: number): string {
  const characters = [...(toSingleLine(text) || '-')];
  return (characters.length > maxLength ? [...characters.slice(0, maxLength - 1), '…'] : characters).join('');
}

function listPickupDetails({ point, pickupDeadline, requireId }: PickupNoticeContent): string[] {
  return [
    toParameter(formatAddress(point), MAX_ADDRESS_CHARACTERS),
    toParameter(listHoursLines(point).join('; '), MAX_HOURS_CHARACTERS),
    formatLocalDateTime(pickupDeadline, point.timezone),
    requireId ? 'your pickup code and a photo ID' : 'your pickup code',
  ];
}

export function buildTemplateParameters(message: PhoneMessage): TemplateParameters {
  if (message.kind === 'code') {
    return { body: [message.code], button: message.code };
  }
  const names = [message.merchantName, message.point.name].map((name) => toParameter(name, MAX_NAME_CHARACTERS));
  return message.kind === 'delivered'
    ? { body: [...names, message.trackingNo] }
    : { body: [...names, ...listPickupDetails(message)], button: message.pickupToken };
}
