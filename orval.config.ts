import { defineConfig } from 'orval';

const input = 'server/openapi.json';

export default defineConfig({
  client: { input, output: { client: 'axios', target: 'apps/mobile/lib/api/generated/client.ts' } },
  schemas: {
    input,
    output: {
      client: 'zod',
      target: 'apps/mobile/lib/api/generated/schemas.ts',
      override: { zod: { version: 3 } },
    },
  },
});
