import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = {
  productId: string;
  /** A month's price, formatted by the store. */
  price: string;
};

export type StorePurchase = {
  /** The App Store's transaction id, or Google Play's purchase token. */
  id: string;
  productId: string;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
};

export type StoreOutcome = {
  status: 'purchased' | 'pending' | 'cancelled';
  purchase?: StorePurchase;
};

export interface Spec extends TurboModule {
  /** Leaves out products that the store doesn't sell. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /**
   * Google Play must be told which subscription this one replaces, and whether to wait for its renewal.
   * The App Store works both out from the subscription group.
   */
  purchase(
    productId: string,
    accountId: string,
    replacedId: string | null,
    replacedProductId: string | null,
    atRenewal: boolean,
  ): Promise<StoreOutcome>;
  /** Paid purchases that are live or unfinished. Never prompts. */
  heldPurchases(): Promise<StorePurchase[]>;
  /** As `heldPurchases`, after a sync that may ask the user to sign in. */
  restore(): Promise<StorePurchase[]>;
  finish(purchaseId: string): Promise<void>;
  manage(): Promise<void>;
  /** Paid purchases that no `purchase` call is waiting for. */
  readonly onPurchase: CodegenTypes.EventEmitter<StorePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SayslipBilling');
