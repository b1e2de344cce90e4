import tileset from '../tiles/tileset.json';
import type { Tileset } from './tileset';

export const TILESET = tileset as Tileset;
