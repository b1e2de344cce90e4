import { ModuleProvider, Modules } from '@medusajs/framework/utils';
import { CornerpostFulfillmentProvider } from './service';

export default ModuleProvider(Modules.FULFILLMENT, { services: [CornerpostFulfillmentProvider] });
