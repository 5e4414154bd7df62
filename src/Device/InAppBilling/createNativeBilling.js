import { NativeEventEmitter, NativeModules } from 'react-native';

/** The app's own StoreBilling module: StoreKit 2, or Google Play Billing. */
export function createNativeBilling() {
  const { StoreBilling } = NativeModules;
  const events = new NativeEventEmitter(StoreBilling);
  return {
    getProducts: (productIds) => StoreBilling.getProducts(productIds),
    getPurchases: () => StoreBilling.getPurchases(),
    purchase: (productId) => StoreBilling.purchase(productId),
    sync: () => StoreBilling.sync(),
    onChange(listener) {
      const subscription = events.addListener('purchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
