import * as z from 'zod';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../lib/api/fieldLimits';
import { confirmPasswordResetBodyCodeRegExp, SignUpBody } from '../../lib/api/generated/schemas';

/** Zero-width and direction marks, which text copied from a mail or a contact can contain. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

const emailSchema = z
  .string()
  .overwrite((email) => email.replace(FORMAT_CHARACTERS, ''))
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .refine(
    (email) => SignUpBody.shape.email.safeParse(email).success,
    'Enter an address like name@example.com.',
  );

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const resetCodeSchema = z
  .string()
  .overwrite((code) => code.replace(FORMAT_CHARACTERS, '').replace(/\s/g, ''))
  .regex(confirmPasswordResetBodyCodeRegExp, 'Enter the 8-digit code from the email.');

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });
