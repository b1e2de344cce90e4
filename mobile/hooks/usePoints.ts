import {
  getDistanceMeters,
  MAX_WALKING_DISTANCE_METERS,
  type Coordinates,
  type Point,
  type WalkingRoute,
} from '@cornerpost/contracts';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { fetchPoints, fetchWalkingRoute } from '@/apis/points';
import { confirmStoredPoints, readStoredPoints, storePoints, type PointList } from '@/lib/map/pointStorage';

const POINTS_QUERY_KEY = ['points'];

async function restorePoints(client: QueryClient): Promise<PointList | undefined> {
  const storedList = await readStoredPoints();
  return client.setQueryData<PointList>(POINTS_QUERY_KEY, storedList, { updatedAt: storedList?.updatedAt });
}

async function loadPoints(client: QueryClient): Promise<PointList> {
  // The list is large, so it is restored on first use and not, like other queries, during startup.
  const cachedList = client.getQueryData<PointList>(POINTS_QUERY_KEY) ?? (await restorePoints(client));
  const list = await fetchPoints(cachedList);
  void (list === cachedList ? confirmStoredPoints(list) : storePoints(list));
  return list;
}

/** All active points. The stored list shows while the request is pending, and after it has failed. */
export function usePoints(): UseQueryResult<Point[]> {
  return useQuery({
    queryKey: POINTS_QUERY_KEY,
    queryFn: ({ client }) => loadPoints(client),
    select: ({ points }) => points,
    // The ETag already keeps an unchanged list identical, without a deep comparison.
    structuralSharing: false,
  });
}

/** Returns undefined while the route loads, if the request fails, and if `to` is too far to walk. */
export function useWalkingRoute(from: Coordinates, to: Coordinates): WalkingRoute | undefined {
  return useQuery({
    queryKey: ['walkingRoute', from.lat, from.lon, to.lat, to.lon],
    queryFn: () => fetchWalkingRoute(from, to),
    enabled: getDistanceMeters(from, to) <= MAX_WALKING_DISTANCE_METERS,
    staleTime: Infinity,
  }).data;
}
