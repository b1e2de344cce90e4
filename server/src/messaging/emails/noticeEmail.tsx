import { formatAddress, formatLocalDateTime, listHoursRows, PALETTE, type Point } from '@cornerpost/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { DeliveredNoticeContent, EmailContent, NoticeContent, PickupNoticeContent } from '../senders';
import { buildPickupUrl, listHoursLines, NOTICE_HEADINGS, summarizeNotice, toSingleLine } from '../text';
import { ButtonLink, Card, Paragraph, renderEmailHtml } from './layout';

const LINK_FOOTNOTE =
  'This link is private: it shows your pickup code. Share it only with someone who collects for you.';

function PointCard({ point }: { point: Point }): JSX.Element {
  return (
    <Card>
      <div style={{ fontSize: 18, fontWeight: 700 }}>{point.name}</div>
      <Paragraph>{formatAddress(point)}</Paragraph>
      <table width="100%" cellspacing="0" style={{ fontSize: 14, color: PALETTE.secondaryText }}>
        {listHoursRows(point.hours).map(({ daysLabel, hoursLabel }) => (
          <tr>
            <td style={{ whiteSpace: 'nowrap' }}>{daysLabel}</td>
            <td align="right">{hoursLabel}</td>
          </tr>
        ))}
      </table>
    </Card>
  );
}

function buildPickupEmail(content: PickupNoticeContent, publicUrl: string): EmailContent {
  const { point, requireId } = content;
  const subject = summarizeNotice(content);
  const pickupUrl = buildPickupUrl(publicUrl, content.pickupToken);
  const deadline = `Collect it by ${formatLocalDateTime(content.pickupDeadline, point.timezone)}.`;
  const requirement = requireId ? 'Bring your pickup code and a photo ID.' : 'Bring your pickup code. You need no ID.';
  const footnote = `${LINK_FOOTNOTE} Tracking number: ${content.trackingNo}.`;
  const pointLines = [point.name, formatAddress(point), ...listHoursLines(point)].map(toSingleLine);
  const body = (
    <>
      <Paragraph>{subject}.</Paragraph>
      <Paragraph color={requireId ? PALETTE.warning : undefined}>
        <strong style={{ color: PALETTE.selection }}>{deadline}</strong>
        <br />
        {requirement}
      </Paragraph>
      <ButtonLink href={pickupUrl}>Show pickup code</ButtonLink>
      <PointCard point={point} />
    </>
  );
  return {
    subject,
    text: [
      `${subject}.`,
      `${deadline} ${requirement}`,
      `Show pickup code:\n${pickupUrl}`,
      pointLines.join('\n'),
      footnote,
    ].join('\n\n'),
    html: renderEmailHtml({ heading: NOTICE_HEADINGS[content.kind], body, footnote }),
  };
}

function buildDeliveredEmail(content: DeliveredNoticeContent): EmailContent {
  const subject = summarizeNotice(content);
  const footnote = `If you did not expect this, contact the merchant and quote tracking number ${content.trackingNo}.`;
  return {
    subject,
    text: `${subject}.\n\n${footnote}`,
    html: renderEmailHtml({ heading: NOTICE_HEADINGS.delivered, body: <Paragraph>{subject}.</Paragraph>, footnote }),
  };
}

export function buildNoticeEmail(content: NoticeContent, publicUrl: string): EmailContent {
  return content.kind === 'delivered' ? buildDeliveredEmail(content) : buildPickupEmail(content, publicUrl);
}
