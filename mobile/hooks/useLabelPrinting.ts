import { useWrite, type Write } from './useWrite';
import { fetchLabel, fetchLabelBatch } from '@/apis/labels';
import { useServices } from '@/context/services';
import type { PdfDocument } from '@/lib/device/printer';
import { showSnackbar } from '@/store/snackbar';

/** The print sheet cannot send the session token, so the app downloads the PDF itself. */
function usePdfPrinting<Input>(fetchPdf: (input: Input) => Promise<PdfDocument>): Write<Input> {
  const { printer } = useServices();
  return useWrite({
    send: async (input: Input) => printer.printPdf(await fetchPdf(input)),
    onSuccess: (isAccepted) => {
      if (!isAccepted) {
        showSnackbar('Could not print. Try again.', 'error');
      }
    },
  });
}

export function useLabelPrinting(): Write<string> {
  return usePdfPrinting(fetchLabel);
}

export function useLabelBatchPrinting(): Write<string[]> {
  return usePdfPrinting(fetchLabelBatch);
}
