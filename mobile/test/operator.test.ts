// One entry point, because each test file pays for loading the app and starting a server.
import './operator/scanning';
import './operator/receive';
import './operator/handover';
import './operator/wrongCodes';
import './operator/inventory';
import './operator/history';
