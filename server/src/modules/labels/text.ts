import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont, type Font } from 'fontkit';

const MISSING_GLYPH = '□';

function loadInter(style: string): Font {
  const filePath = createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`);
  const font = parseFont(readFileSync(filePath)) as Font;
  // Inter's contextual alternates would print the order reference "2x3" as "2×3". They are turned off on the font,
  // because PDFKit's `features` option also turns off its layout cache.
  const layout = font.layout.bind(font);
  font.layout = (text) => layout(text, { calt: false });
  return font;
}

// Shared by all documents: parsing a font takes far longer than drawing a label.
const FONTS = { medium: loadInter('500Medium'), bold: loadInter('700Bold') };

export interface TextBox {
  x: number;
  y: number;
  width: number;
  height: number;
  weight: keyof typeof FONTS;
  /** In descending order. */
  fontSizes: number[];
  align?: 'center';
}

/** Joins lines, drops invisible characters and replaces each character that `font` lacks with MISSING_GLYPH. */
function toPrintableText(text: string, font: Font): string {
  const visibleText = text
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Control}]+/gu, ' ');
  return Array.from(visibleText, (character) =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0) ? character : MISSING_GLYPH,
  ).join('');
}

/** Draws `text` at the first size at which it fits the box. At the last size, an ellipsis replaces the excess. */
export function drawText(pdf: PDFKit.PDFDocument, text: string, box: TextBox): void {
  const { x, y, width, height, align } = box;
  const font = FONTS[box.weight];
  const printableText = toPrintableText(text, font);
  // PDFKit accepts a parsed font, which its type declarations omit.
  pdf.font(font as unknown as PDFKit.Mixins.PDFFontSource);
  for (const fontSize of box.fontSizes) {
    if (pdf.fontSize(fontSize).heightOfString(printableText, { width }) <= height) {
      break;
    }
  }
  // Stacked combining marks can exceed any line height, hence the clip.
  pdf.save().rect(x, y, width, height).clip();
  pdf.text(printableText, x, y, { width, height, align, ellipsis: true }).restore();
}
