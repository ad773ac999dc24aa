const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits in a row from zero to nine. */
function valueOf(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (codePoint - zero) % 10;
}

/** Text from any keyboard, without full-width forms, invisible marks or digits other than 0 to 9. */
export const asPlainText = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(valueOf(digit)));

export const digitsOf = (typed: string): string => asPlainText(typed).replace(/\D/g, '');

export function typedWholeNumber(typed: string): number | undefined {
  const text = asPlainText(typed).trim();
  return /^\d+$/.test(text) ? Number(text) : undefined;
}
