import { ID_RETENTION_DAYS, SIGN_IN_CODE_TTL_MINUTES } from '@cornerpost/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../../modules/sessions/service';
import { Page } from './layout';

// docs/privacy.md names the code behind each statement. Change the two together.
const STATEMENTS_BY_SECTION: Record<string, Record<string, string>> = {
  'What we hold': {
    'Your account': 'Your phone number or e-mail address, the name you give, your roles and your notice channel.',
    'Your parcels':
      'The name, contacts and order reference that the merchant gave us, the pickup point, the time of each step, and whether our notices were sent.',
    'Your ID':
      'A photo of the collector’s ID and its number if the merchant requires ID, or the number alone if staff check an ID after wrong codes. Both are stored encrypted.',
    'Sign-in requests':
      'To limit abuse, a scrambled form (a keyed hash) of the contact and the IP address that asked for each code.',
  },
  'Who sees it': {
    'The pickup point':
      'Your name and the parcels sent to you there, and the ID photos taken there. Never your contacts.',
    'The merchant':
      'What they gave us, any correction to it, and the parcel’s progress. Never your pickup code or your ID.',
    'Our administrators':
      'Accounts, parcels and ID records, to help when something goes wrong. Every view of an ID photo is recorded.',
    'Anyone with your link':
      'A tracking link shows the merchant, tracking number, pickup point and progress. A pickup link also shows the pickup code. Neither shows your name.',
    'Message services':
      'Our e-mail provider, or Meta for WhatsApp, gets your address or number and the message. Our e-mails hold no tracking images.',
  },
  'On your phone': {
    Location:
      'Only if you allow it, to find the nearest point. Your position goes to our server to estimate the walk, and is neither stored nor logged there.',
    Camera:
      'Only point staff use it, to scan codes and photograph IDs. On Android, Google’s ML Kit reads the codes on the phone, and no picture goes to Google. ML Kit is built to send Google usage statistics. We remove the part that uploads them. We have not yet checked this on a phone, and cannot rule out that some reach Google by another route.',
    'Offline copy': 'The app keeps your parcels and pickup codes on the phone until you sign out.',
    Directions: 'They open in your maps app, which gets the pickup point’s location from us.',
  },
  'How long we keep it': {
    'ID photos and numbers': `${ID_RETENTION_DAYS} days.`,
    'Sign-in codes': `They work for ${SIGN_IN_CODE_TTL_MINUTES} minutes. The record of the request is erased after about a day.`,
    Sessions: `Until you sign out, or after ${SESSION_IDLE_TIMEOUT_DAYS} days without use.`,
    'Your name and contacts':
      'Until you delete your account or ask us to erase them. Parcel records, with their order reference, then remain without them.',
  },
};

export function PrivacyPage({ privacyContact }: { privacyContact: string }): JSX.Element {
  return (
    <Page title="Privacy" isIndexed>
      <h1>Privacy</h1>
      <p>
        We use your data to get your parcels to you. We show no ads, sell no data and set no cookies, and every
        connection to us is encrypted.
      </p>
      {Object.entries(STATEMENTS_BY_SECTION).map(([heading, statements]) => (
        <section class="card">
          <h2>{heading}</h2>
          {Object.entries(statements).map(([topic, statement]) => (
            <p>
              <strong>{topic}.</strong> {statement}
            </p>
          ))}
        </section>
      ))}
      <section class="card">
        <h2>Your choices</h2>
        <p>
          In the app’s Settings you can change your name, contacts and notice channel, or delete your account. You can
          also <a href="/account-deletion">delete it on the web</a>.
        </p>
        <p>For a copy of your data, a correction, or erasure without an account, write to {privacyContact}.</p>
      </section>
    </Page>
  );
}
