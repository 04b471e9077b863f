export { entitlementRoutes, storeNotificationRoutes } from './routes';
export {
  createEntitlements,
  type Entitlements,
  type Standing,
} from './service';
export type { Stores } from './store';
export type { EntitlementTables } from './tables';
