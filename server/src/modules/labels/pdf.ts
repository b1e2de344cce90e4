import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { formatRecipientName, LOGO_PATH } from '@cornerpost/contracts';
import pLimit from 'p-limit';
import PDFDocument from 'pdfkit';
import { drawCode128, drawQrCode } from './barcodes';
import type { Label } from './queries';
import { drawText, type TextBox } from './text';

// Every length in this file is in the dots of a 203 dpi thermal printer.
const DOTS_PER_INCH = 203;
const PDF_POINTS_PER_INCH = 72;
const PAGE_INCHES = { width: 4, height: 6 };
const PAGE_WIDTH = PAGE_INCHES.width * DOTS_PER_INCH;
const MARGIN = 36;
const FULL_WIDTH = { x: MARGIN, width: PAGE_WIDTH - 2 * MARGIN };
// Ends before the quiet zone of the QR code.
const LEFT_COLUMN = { x: MARGIN, width: 480 };

function drawRule(pdf: PDFKit.PDFDocument, y: number): void {
  pdf.rect(FULL_WIDTH.x, y, FULL_WIDTH.width, 4).fill();
}

function drawField(pdf: PDFKit.PDFDocument, caption: string, value: string, box: TextBox): void {
  drawText(pdf, caption, { ...box, y: box.y - 28, height: 28, weight: 'medium', fontSizes: [21] });
  drawText(pdf, value, box);
}

function drawHeader(pdf: PDFKit.PDFDocument, { size }: Label): void {
  pdf.save().translate(26, 36).scale(3.4).path(LOGO_PATH).fill().restore();
  drawText(pdf, 'Cornerpost', { x: 116, y: 45, width: 400, height: 66, weight: 'bold', fontSizes: [52] });

  const badge = { x: 606, width: 170 };
  pdf.save().roundedRect(badge.x, 42, badge.width, 70, 12).fill().fillColor('white');
  drawText(pdf, `SIZE ${size}`, { ...badge, y: 54, height: 48, weight: 'bold', fontSizes: [38], align: 'center' });
  pdf.restore();
}

function drawDestination(pdf: PDFKit.PDFDocument, { pointName, pointAddress, pointCity }: Label): void {
  drawField(pdf, 'PICKUP POINT', pointName, {
    ...FULL_WIDTH,
    y: 186,
    height: 100,
    weight: 'bold',
    fontSizes: [56, 40, 26],
  });
  // pdf.y is the end of the name, which takes up to three lines.
  drawText(pdf, pointAddress, { ...FULL_WIDTH, y: pdf.y + 4, height: 104, weight: 'medium', fontSizes: [38, 28, 21] });
  drawText(pdf, pointCity, { ...FULL_WIDTH, y: 396, height: 86, weight: 'bold', fontSizes: [70, 50, 34, 23] });
}

function drawParties(pdf: PDFKit.PDFDocument, { recipientName, merchantName, orderRef }: Label): void {
  const name = formatRecipientName(recipientName);
  drawField(pdf, 'RECIPIENT', name, { ...FULL_WIDTH, y: 542, height: 84, weight: 'bold', fontSizes: [56, 44, 34, 23] });
  drawRule(pdf, 632);
  drawField(pdf, 'FROM', merchantName, { ...LEFT_COLUMN, y: 698, height: 84, weight: 'bold', fontSizes: [34, 23] });
  drawField(pdf, 'ORDER', orderRef, { ...LEFT_COLUMN, y: 826, height: 84, weight: 'bold', fontSizes: [34, 23] });
}

function drawTrackingNo(pdf: PDFKit.PDFDocument, { trackingNo }: Label): void {
  drawQrCode(pdf, trackingNo, { x: 560, y: 678 });
  drawRule(pdf, 930);
  drawCode128(pdf, trackingNo, { centerX: PAGE_WIDTH / 2, y: 962, height: 160 });
  drawText(pdf, trackingNo, { ...FULL_WIDTH, y: 1128, height: 62, weight: 'bold', fontSizes: [50], align: 'center' });
}

function drawLabel(pdf: PDFKit.PDFDocument, label: Label): void {
  pdf.addPage({ size: [PAGE_INCHES.width * PDF_POINTS_PER_INCH, PAGE_INCHES.height * PDF_POINTS_PER_INCH], margin: 0 });
  pdf.scale(PDF_POINTS_PER_INCH / DOTS_PER_INCH);
  drawHeader(pdf, label);
  drawRule(pdf, 134);
  drawDestination(pdf, label);
  drawRule(pdf, 492);
  drawParties(pdf, label);
  drawTrackingNo(pdf, label);
}

const drawingQueue = pLimit(1);

/** Drawing is synchronous. All documents share one step per event loop turn, so other requests run in between. */
function runDrawingStep(step: () => void): Promise<void> {
  return drawingQueue(async () => {
    await setImmediate();
    step();
  });
}

export async function renderLabels(labels: Label[]): Promise<Buffer<ArrayBuffer>> {
  // An empty font name skips loading Helvetica, PDFKit's default.
  const pdf = new PDFDocument({ autoFirstPage: false, font: '', info: { Title: 'Cornerpost labels' } });
  for (const label of labels) {
    await runDrawingStep(() => drawLabel(pdf, label));
  }
  await runDrawingStep(() => pdf.end());
  return buffer(pdf);
}
