import type { Coordinates, List, Point, WalkingRoute } from '@cornerpost/contracts';
import { requestData, sendRequest } from '@/lib/httpClient';
import type { PointList } from '@/lib/map/pointStorage';

/** Resolves with `cachedList` itself if the server says that it is current. */
export async function fetchPoints(cachedList: PointList | undefined): Promise<PointList> {
  const { status, data, headers } = await sendRequest<List<Point>>({
    method: 'GET',
    url: '/points',
    headers: { 'If-None-Match': cachedList?.etag },
    validateStatus: (statusCode) => statusCode === 200 || statusCode === 304,
  });
  if (status === 304 && cachedList) {
    return cachedList;
  }
  return { points: data.items, etag: typeof headers.etag === 'string' ? headers.etag : null };
}

function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}

export function fetchWalkingRoute(from: Coordinates, to: Coordinates): Promise<WalkingRoute> {
  return requestData({
    method: 'GET',
    url: '/route',
    params: { from: formatCoordinates(from), to: formatCoordinates(to) },
  });
}
