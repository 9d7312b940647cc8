import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../lib/api/fieldLimits';
import type { TextFieldProps } from '../ui';

/** Makes a password manager offer a generated password that the server accepts. */
export const NEW_PASSWORD_PROPS = {
  isPassword: true,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`,
} satisfies Partial<TextFieldProps>;
