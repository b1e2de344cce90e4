import type { AdminPoint, PointFormValues } from '@cornerpost/contracts/admin';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { QueryResult } from '../components/Feedback';
import { useRouteResource } from '../hooks/useApi';
import { useGoBack } from '../hooks/useGoBack';
import { useIdempotencyHeaders } from '../hooks/useIdempotencyHeaders';
import { BROWSER_TIMEZONE } from '../lib/format';
import { http } from '../lib/http';
import { DEFAULT_PERIOD } from './HoursEditor';
import { PointForm } from './PointForm';

const OPEN_DAY = [DEFAULT_PERIOD];

const NEW_POINT_VALUES: PointFormValues = {
  name: '',
  address: '',
  city: '',
  lat: '',
  lon: '',
  timezone: BROWSER_TIMEZONE,
  hours: { mon: OPEN_DAY, tue: OPEN_DAY, wed: OPEN_DAY, thu: OPEN_DAY, fri: OPEN_DAY, sat: [], sun: [] },
};

export function NewPointPage(): ReactNode {
  const navigate = useNavigate();
  const headers = useIdempotencyHeaders();
  return (
    <PointForm
      title="New point"
      initialValues={NEW_POINT_VALUES}
      savePoint={(point) => http.post('/admin/points', point, { headers })}
      onSaved={({ id }) => navigate(`/points/${id}`, { replace: true })}
    />
  );
}

export function EditPointPage(): ReactNode {
  const query = useRouteResource<AdminPoint>('/admin/points');
  const goBack = useGoBack('/points');
  return (
    <QueryResult query={query}>
      {(point) => (
        <PointForm
          title="Edit point"
          initialValues={{ ...point, lat: String(point.lat), lon: String(point.lon) }}
          savePoint={(update) => http.patch(`/admin/points/${point.id}`, update)}
          onSaved={goBack}
        />
      )}
    </QueryResult>
  );
}
