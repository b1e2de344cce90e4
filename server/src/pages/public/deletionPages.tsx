import { CODE_LENGTH, formatPhone, type Contact } from '@cornerpost/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { MessagePage, Page } from './layout';

const TITLE = 'Delete your account';

type FieldProps = JSX.IntrinsicElements['input'] & { name: string; label: string; error?: string };

function Field({ label, error, ...inputProps }: FieldProps): JSX.Element {
  const errorId = `${inputProps.name}-error`;
  return (
    <div class="field">
      <label class="label" for={inputProps.name}>
        {label}
      </label>
      <input
        {...inputProps}
        id={inputProps.name}
        required
        autofocus={Boolean(error)}
        aria-invalid={error ? 'true' : undefined}
        aria-describedby={error && errorId}
      />
      {error && (
        <p id={errorId} role="alert">
          {error}
        </p>
      )}
    </div>
  );
}

// The same for everyone: until the code is entered, a page must not reveal whether a contact has parcels.
function OpenParcelsWarning(): JSX.Element {
  return (
    <section class="banner tone-warning">
      <h2>Expecting a parcel?</h2>
      <p>
        <strong>Ready to collect:</strong> save its pickup code first. The code keeps working, but the app will not show
        it again.
      </p>
      <p>
        <strong>On the way:</strong> we can no longer tell you when it arrives, so it will go back to the merchant.
      </p>
    </section>
  );
}

export function ContactFormPage({ contactInput, error }: { contactInput?: string; error?: string }): JSX.Element {
  return (
    <Page title={TITLE} isIndexed>
      <h1>{TITLE}</h1>
      <p>
        We erase your name, contacts and any ID photos and numbers, and sign you out on every phone. Parcel records
        remain without them. This cannot be undone.
      </p>
      <OpenParcelsWarning />
      <form class="stack" method="post" action="/account-deletion">
        <Field
          name="contact"
          label="Phone number or e-mail"
          value={contactInput}
          error={error}
          inputmode="email"
          autocomplete="username"
          autocapitalize="none"
        />
        <button class="button">Send code</button>
        <p class="muted">
          We send a {CODE_LENGTH}-digit code by WhatsApp or e-mail. Nothing is deleted until you enter it.
        </p>
      </form>
    </Page>
  );
}

export function CodeFormPage({ contact, error }: { contact: Contact; error?: string }): JSX.Element {
  const isPhone = contact.kind === 'phone';
  return (
    <Page title={TITLE}>
      <h1>Enter your code</h1>
      <p>
        We sent it by {isPhone ? 'WhatsApp' : 'e-mail'} to{' '}
        <strong>{isPhone ? formatPhone(contact.value) : contact.value}</strong>.
      </p>
      <OpenParcelsWarning />
      <form class="stack" method="post" action="/account-deletion/confirm">
        <input type="hidden" name="contact" value={contact.value} />
        <Field
          name="code"
          label={`${CODE_LENGTH}-digit code`}
          error={error}
          inputmode="numeric"
          autocomplete="one-time-code"
        />
        <button class="button destructive">Delete my account</button>
        <button class="button secondary" formaction="/account-deletion" formnovalidate>
          Send a new code
        </button>
      </form>
    </Page>
  );
}

export function DeletionResultPage({ wasDeleted }: { wasDeleted: boolean }): JSX.Element {
  return wasDeleted ? (
    <MessagePage title="Your account is deleted" message="Signing in again starts a new, empty account." />
  ) : (
    <MessagePage
      title="No account uses this contact"
      message="Nothing was deleted. You may have signed in with another phone number or e-mail address."
    >
      <a class="button" href="/account-deletion">
        Try another contact
      </a>
    </MessagePage>
  );
}
