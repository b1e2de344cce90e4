// One test file, so that these suites share one server and one load of the app.
import './merchant/newShipment';
import './merchant/shipmentList';
import './merchant/shipmentDetail';
import './merchant/apiAccess';
