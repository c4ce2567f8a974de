import { z } from 'zod';
import { validation } from '../i18n/en/validation';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: validation.email }));

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, validation.passwordTooShort(MIN_PASSWORD_LENGTH))
  .max(MAX_PASSWORD_LENGTH, validation.tooLong(MAX_PASSWORD_LENGTH));

export const codeRequestSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, validation.passwordRequired),
});

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, validation.passwordRequired).nullable(),
  newPassword: newPasswordSchema,
});
