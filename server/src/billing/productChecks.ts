import { BillingError } from './errors';
import type { ProductConfig, PurchaseEnvironment } from './types';

export function assertProductId(config: ProductConfig, productId: string): void {
  if (productId !== config.productId) {
    throw new BillingError('purchase_invalid', `productId is ${productId}, expected ${config.productId}.`);
  }
}

export function assertEnvironment(config: ProductConfig, environment: PurchaseEnvironment): void {
  if (!config.acceptedEnvironments.includes(environment)) {
    throw new BillingError('purchase_invalid', `This server does not accept ${environment} purchases.`);
  }
}
