import { filterShipments } from './shipmentFilter';

const SHIPMENTS = [
  { trackingNo: '7KQ4M2XD9T', orderRef: '#1042', recipientName: 'Łucja Núñez', status: 'created' },
  { trackingNo: 'B8WZ3HNP5C', orderRef: 'WEB-77', recipientName: null, status: 'ready' },
];

test.each([
  [{}, ['#1042', 'WEB-77']],
  [{ search: 'NUNEZ lucja' }, ['#1042']],
  [{ search: '7kq4-m2xd 9t' }, ['#1042']],
  [{ search: '#77' }, ['WEB-77']],
  [{ search: '042' }, ['#1042']],
  [{ search: '42' }, []],
  [{ search: 'null' }, []],
  [{ status: 'ready' }, ['WEB-77']],
  [{ status: 'ready', search: 'nunez' }, []],
])('the filter %j matches the orders %j', (filter, expectedOrderRefs) => {
  expect(filterShipments(SHIPMENTS, filter).map(({ orderRef }) => orderRef)).toEqual(expectedOrderRefs);
});
