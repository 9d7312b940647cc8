import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseCertificate } from './appleSignature';
import { createAppStore } from './appStore';
import { createPlayApi } from './playApi';
import { createPlayStore } from './playStore';
import { PURCHASE_ENVIRONMENTS, type AppStore, type PlayStore, type ProductConfig } from './types';

const serviceAccountKeySchema = z.object({ client_email: z.string(), private_key: z.string() });

function parseServiceAccountKey(content: Buffer): { clientEmail: string; privateKey: string } {
  const key = serviceAccountKeySchema.parse(JSON.parse(content.toString()));
  // Throws for a corrupt key, which would otherwise fail only at the first purchase.
  createPrivateKey(key.private_key);
  return { clientEmail: key.client_email, privateKey: key.private_key };
}

/** Converts a path to the file's parsed content. The parser's error is dropped: it may quote a secret. */
function createFileSchema<Content>(parseContent: (content: Buffer) => Content, description: string) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`Expected the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

export const billingEnvSchema = z.object({
  APPLICATION_ID: z.string().default('app.lintel.mobile'),
  PREMIUM_PRODUCT_ID: z.string().default('lintel_premium'),
  PURCHASE_ENVIRONMENTS: z
    .string()
    .transform((value) => value.split(',').map((name) => name.trim().toLowerCase()))
    .refine(
      (names) => names.every((name) => PURCHASE_ENVIRONMENTS.some((environment) => environment === name)),
      'Expected production, sandbox or production,sandbox',
    )
    .pipe(z.array(z.enum(PURCHASE_ENVIRONMENTS)))
    .default(['production']),
  APPLE_ROOT_CERTIFICATE_FILE: createFileSchema(parseCertificate, 'X.509 certificate').optional(),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
    parseServiceAccountKey,
    'service account JSON key',
  ).optional(),
});

/** Creates the stores that `env` has credentials for. */
export function createStores(env: z.output<typeof billingEnvSchema>): {
  ios?: AppStore;
  android?: PlayStore;
} {
  const config: ProductConfig = {
    applicationId: env.APPLICATION_ID,
    productId: env.PREMIUM_PRODUCT_ID,
    acceptedEnvironments: env.PURCHASE_ENVIRONMENTS,
  };
  const { APPLE_ROOT_CERTIFICATE_FILE: appleRoot, GOOGLE_SERVICE_ACCOUNT_FILE: serviceAccount } = env;
  return {
    ios: appleRoot && createAppStore(config, appleRoot),
    android:
      serviceAccount &&
      createPlayStore(config, createPlayApi({ ...serviceAccount, fetchImplementation: fetch })),
  };
}
