import {t} from 'i18next';
import {z} from 'zod';

const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

const emailError = {error: () => t('auth:email.invalid')};

export const signInEmailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email(emailError).max(MAX_EMAIL_LENGTH, emailError)),
});

/** A pasted code can contain spaces or a hyphen. */
function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export const signInCodeSchema = z.object({
  code: z
    .string()
    .overwrite(extractDigits)
    .length(SIGN_IN_CODE_LENGTH, {error: () => t('auth:code.invalid')}),
});
