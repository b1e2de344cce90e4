import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default zxing-wasm downloads its WebAssembly module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

let pdfium;

async function readDocument(pdf, readValue) {
  pdfium ??= PDFiumLibrary.init();
  const document = await (await pdfium).loadDocument(pdf);
  try {
    return await readValue(document);
  } finally {
    document.destroy();
  }
}

/** Returns the size in inches and the lines of text of each page. */
export function readLabelPages(pdf) {
  return readDocument(pdf, (document) =>
    Array.from(document.pages(), (page) => {
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const lines = page.getText().split('\r\n');
      return { inches: [originalWidth / 72, originalHeight / 72], lines: lines.map((line) => line.trim()) };
    }),
  );
}

/** Returns the page as a 203 dpi thermal printer prints it: a PNG of black and white dots. */
export function rasterizeLabel(pdf, pageIndex = 0) {
  return readDocument(pdf, async (document) => {
    const size = { width: 4 * 203, height: 6 * 203 };
    const { data } = await document.getPage(pageIndex).render({ ...size, colorSpace: 'Gray', render: 'bitmap' });
    return sharp(data, { raw: { ...size, channels: 1 } })
      .threshold()
      .png()
      .toBuffer();
  });
}

/** Returns `{code128, qrCode}`: the text of each barcode in the image, or undefined if it does not decode. */
export async function decodeImageBarcodes(image) {
  const results = await readBarcodes(image, { formats: ['Code128', 'QRCode'] });
  const getText = (format) => results.find((result) => result.format === format)?.text;
  return { code128: getText('Code128'), qrCode: getText('QRCode') };
}

export async function decodeLabelBarcodes(pdf, pageIndex = 0) {
  return decodeImageBarcodes(await rasterizeLabel(pdf, pageIndex));
}
