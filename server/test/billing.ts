import type { TestServer } from './server';

export const PRODUCT_CONFIG = {
  applicationId: 'app.lintel.mobile',
  productId: 'lintel_premium',
  acceptedEnvironments: ['production'],
};

export const PURCHASE_TIME = Date.parse('2025-03-01');
export const REFUND_TIME = Date.parse('2025-03-10');

export async function createBillingClient(server: TestServer) {
  const { token, user } = await server.signUp();
  return {
    user,
    verifyPurchase: (platform: string, purchaseToken: string) =>
      server.sendRequest('POST', '/billing/verify', { token, body: { platform, purchaseToken } }),
    isPremium: async () => (await server.sendRequest('GET', '/sync?since=0', { token })).body.user.premium,
    deleteAccount: () => server.sendRequest('DELETE', '/account', { token }),
  };
}

export function buildErrorResponse(status: number, code: string) {
  return { status, body: { error: { code } } };
}
