import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Dependencies } from '../../dependencies';
import { listActivePoints } from './service';

interface EncodedList {
  identity: Uint8Array<ArrayBuffer>;
  gzip: Uint8Array<ArrayBuffer>;
}

let cachedList: { version: string; encodedList: Promise<EncodedList> } | undefined;

async function encodeList(deps: Dependencies): Promise<EncodedList> {
  try {
    const json = Buffer.from(JSON.stringify({ items: await listActivePoints(deps) }));
    return { identity: json, gzip: await promisify(gzip)(json) };
  } catch (error) {
    cachedList = undefined;
    throw error;
  }
}

/** Serializes and compresses the list once per version. Concurrent requests share the work. */
export function getEncodedPointList(deps: Dependencies, version: string): Promise<EncodedList> {
  if (cachedList?.version !== version) {
    cachedList = { version, encodedList: encodeList(deps) };
  }
  return cachedList.encodedList;
}
