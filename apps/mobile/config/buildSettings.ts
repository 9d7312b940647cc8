import { z } from 'zod/v4';

/** Must equal the server's `APPLICATION_ID`, which has the same default. */
const DEFAULT_APPLICATION_ID = 'app.lintel.mobile';

/** Google Play's maximum `versionCode`. */
const MAX_BUILD_NUMBER = 2_100_000_000;
const BUILD_NUMBER_MESSAGE = `Expected an integer from 1 to ${MAX_BUILD_NUMBER}`;

/** Valid both as an iOS bundle id, which forbids "_", and as an Android package name, which forbids "-". */
const APPLICATION_ID_PATTERN = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;
const PLACEHOLDER_ID_PATTERN = /(^|\.)(example|anonymous|yourcompany)(\.|$)/i;

/** Excludes IP addresses and single-label names. */
const DOMAIN_NAME_PATTERN = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const RESERVED_DOMAIN_PATTERN = /\.(example|internal|invalid|local|localhost|test)$/;
const PLACEHOLDER_LABEL_PATTERN = /(^|\.)(example|change-?me|your-?(company|domain|server))\./;

function hasPublicHostname(url: string): boolean {
  const { hostname } = new URL(url);
  return (
    DOMAIN_NAME_PATTERN.test(hostname) &&
    !RESERVED_DOMAIN_PATTERN.test(hostname) &&
    !PLACEHOLDER_LABEL_PATTERN.test(hostname)
  );
}

const storeBuildSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https$/, error: 'Expected an https:// URL', abort: true })
    .refine(hasPublicHostname, 'Expected a public domain name, not a placeholder, local name or IP address')
    // The app appends paths to the value as it is.
    .refine((url) => !/[?#@]|\/$/.test(url), 'Expected no trailing slash, query, fragment or credentials'),
  BUILD_NUMBER: z.coerce
    .number(BUILD_NUMBER_MESSAGE)
    .int(BUILD_NUMBER_MESSAGE)
    .min(1, BUILD_NUMBER_MESSAGE)
    .max(MAX_BUILD_NUMBER, BUILD_NUMBER_MESSAGE),
  APPLICATION_ID: z
    .string()
    .regex(APPLICATION_ID_PATTERN, `Expected letters, digits and dots, such as ${DEFAULT_APPLICATION_ID}`)
    .refine((id) => !PLACEHOLDER_ID_PATTERN.test(id), 'Expected your own id, not a placeholder')
    .default(DEFAULT_APPLICATION_ID),
});

interface BuildSettings {
  applicationId: string;
  buildNumber: number;
}

/** For the commands that produce no store binary, such as `expo export` and `expo install`. */
export const DEFAULT_BUILD_SETTINGS: BuildSettings = {
  applicationId: DEFAULT_APPLICATION_ID,
  buildNumber: 1,
};

/** Treats an empty variable as unset. The error names every missing or invalid variable. */
export function parseStoreBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = storeBuildSchema.safeParse(variables);
  if (data) return { applicationId: data.APPLICATION_ID, buildNumber: data.BUILD_NUMBER };

  const lines = error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return `  ${name}: ${name in variables ? message : 'Required but not set'}`;
  });
  throw new Error(
    [
      'Invalid store build settings. Set these in apps/mobile/.env.local (see docs/release.md):',
      ...lines,
    ].join('\n'),
  );
}
