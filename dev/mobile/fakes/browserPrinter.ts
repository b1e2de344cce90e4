import type { Printer } from '@/lib/device/printer';

/** Opens the PDF in a new tab, where the browser's viewer can print it. */
export const browserPrinter: Printer = {
  printPdf: ({ bytes }) => {
    const url = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    return Promise.resolve(window.open(url) !== null);
  },
  removeLeftoverFiles: () => undefined,
};
