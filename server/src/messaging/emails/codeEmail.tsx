import { PALETTE, SIGN_IN_CODE_TTL_MINUTES } from '@cornerpost/contracts';
import type { EmailContent } from '../senders';
import { Card, Paragraph, renderEmailHtml } from './layout';

export type CodePurpose = 'sign_in' | 'add_contact' | 'delete_account';

const TEXT_BY_PURPOSE: Record<CodePurpose, { heading: string; action: string }> = {
  sign_in: { heading: 'Sign in to Cornerpost', action: 'sign in' },
  add_contact: { heading: 'Confirm your e-mail for Cornerpost', action: 'add this address to your account' },
  delete_account: { heading: 'Delete your Cornerpost account', action: 'delete your account for good' },
};

const FOOTNOTE = 'Never share this code. If you did not ask for it, ignore this e-mail and nothing will change.';

export function buildCodeEmail(purpose: CodePurpose, code: string): EmailContent {
  const { heading, action } = TEXT_BY_PURPOSE[purpose];
  const instruction = `Enter the code within ${SIGN_IN_CODE_TTL_MINUTES} minutes to ${action}.`;
  const body = (
    <>
      <Paragraph>{instruction}</Paragraph>
      <Card>
        <div style={{ fontSize: 40, fontWeight: 800, letterSpacing: 6, textAlign: 'center', color: PALETTE.selection }}>
          {code}
        </div>
      </Card>
    </>
  );
  return {
    subject: heading,
    text: [`Your Cornerpost code is ${code}.`, instruction, FOOTNOTE].join('\n\n'),
    html: renderEmailHtml({ heading, body, footnote: FOOTNOTE }),
  };
}
