import { Module } from '@medusajs/framework/utils';
import { CornerpostService } from './service';

export const CORNERPOST_MODULE = 'cornerpost';

export default Module(CORNERPOST_MODULE, { service: CornerpostService });
