import type { PdfDocument } from '@/lib/device/printer';
import { requestData } from '@/lib/httpClient';

export async function fetchLabel(trackingNo: string): Promise<PdfDocument> {
  const buffer = await requestData<ArrayBuffer>({
    method: 'GET',
    url: `/labels/${trackingNo}`,
    responseType: 'arraybuffer',
  });
  return { fileName: `${trackingNo}.pdf`, bytes: new Uint8Array(buffer) };
}

export async function fetchLabelBatch(trackingNos: string[]): Promise<PdfDocument> {
  const buffer = await requestData<ArrayBuffer>({
    method: 'POST',
    url: '/labels',
    data: { trackingNos },
    responseType: 'arraybuffer',
  });
  return { fileName: 'labels.pdf', bytes: new Uint8Array(buffer) };
}
