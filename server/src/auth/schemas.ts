import { z } from '@hono/zod-openapi';
import { userSchema } from '../account/user';
import { currencySchema } from '../money/currency';

export const RESET_CODE_DIGIT_COUNT = 8;
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// An unquoted RFC 5322 local part at a dotted host name. `z.email()` refuses tom&ann@example.com.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([A-Za-z0-9][A-Za-z0-9-]*\.)+[A-Za-z][A-Za-z0-9-]+$/;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(EMAIL_PATTERN, 'Invalid email address')
  .openapi({ example: 'owner@example.com' });
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^[0-9]{${RESET_CODE_DIGIT_COUNT}}$`), `Expected ${RESET_CODE_DIGIT_COUNT} digits`);

export const signUpRequestSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, currency: currencySchema })
  .openapi('SignUpRequest');

export const logInRequestSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) })
  .openapi('LogInRequest');

export const passwordResetRequestSchema = z.object({ email: emailSchema }).openapi('PasswordResetRequest');

export const passwordResetConfirmationSchema = z
  .object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema })
  .openapi('PasswordResetConfirmation');

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).openapi('Session');

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type LogInRequest = z.infer<typeof logInRequestSchema>;
export type PasswordResetConfirmation = z.infer<typeof passwordResetConfirmationSchema>;
export type Session = z.infer<typeof sessionSchema>;
