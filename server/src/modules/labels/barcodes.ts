import bwipjs from 'bwip-js/node';
import QRCode from 'qrcode';

// Lengths are in printer dots. A module is a whole number of dots, or thermal printers would round bars unevenly.
const CODE_128_MODULE_DOTS = 4;
const QR_MODULE_DOTS = 10;

interface LinearSymbol {
  /** The widths of the bars and spaces in modules, starting with a bar. */
  sbs: number[];
}

export function drawCode128(
  pdf: PDFKit.PDFDocument,
  text: string,
  { centerX, y, height }: { centerX: number; y: number; height: number },
): void {
  const { sbs } = bwipjs.raw({ bcid: 'code128', text })[0] as LinearSymbol;
  const widths = sbs.map((moduleCount) => moduleCount * CODE_128_MODULE_DOTS);
  let x = Math.round(centerX - widths.reduce((sum, width) => sum + width) / 2);
  for (const [index, width] of widths.entries()) {
    if (index % 2 === 0) {
      pdf.rect(x, y, width, height);
    }
    x += width;
  }
  pdf.fill();
}

/** A tracking number fits the smallest QR symbol, 21 × 21 modules, at the highest error correction level. */
export function drawQrCode(pdf: PDFKit.PDFDocument, text: string, { x, y }: { x: number; y: number }): void {
  // Not bwip-js, whose QR encoder would take as long as the rest of the label.
  const { data: modules, size: columnCount } = QRCode.create(text, { errorCorrectionLevel: 'H' }).modules;
  pdf.save().translate(x, y).scale(QR_MODULE_DOTS);
  for (const [index, isDark] of modules.entries()) {
    if (isDark) {
      pdf.rect(index % columnCount, Math.floor(index / columnCount), 1, 1);
    }
  }
  pdf.fill().restore();
}
