export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * 60 * 1000;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

/** Also removes the direction marks that copying from right-to-left text adds. */
export function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, "")
    .trim()
    .toLowerCase();
}

export function isEmailValid(text: string): boolean {
  const email = normalizeEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** Returns the digits of a typed or pasted code. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
