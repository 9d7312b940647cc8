import * as z from 'zod';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../lib/api/fieldLimits';
import { confirmPasswordResetBodyCodeRegExp, SignUpBody } from '../../lib/api/generated/schemas';
import { countCodePoints } from '../forms/fieldSchemas';

/** Zero-width and direction marks, which text copied from a mail or a contact can contain. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

const emailSchema = z
  .string()
  .transform((email) => email.replace(FORMAT_CHARACTERS, '').trim().toLowerCase())
  .refine((email) => email !== '', 'Enter your email address.')
  .refine(
    (email) => SignUpBody.shape.email.safeParse(email).success,
    'Enter an address like name@example.com.',
  );

const passwordSchema = z
  .string()
  .refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`,
  );
const newPasswordSchema = passwordSchema.refine(
  (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const resetCodeSchema = z
  .string()
  .transform((code) => code.replace(FORMAT_CHARACTERS, '').replace(/\s/g, ''))
  .refine((code) => confirmPasswordResetBodyCodeRegExp.test(code), 'Enter the 8-digit code from the email.');

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.refine((password) => password !== '', 'Enter your password.'),
});
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({ code: resetCodeSchema, password: newPasswordSchema });
