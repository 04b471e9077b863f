export { removeUnusedPhotos } from './library';
export { photoRoutes } from './routes';
export type { PhotoStore } from './store';
export type { PhotoTables } from './tables';
