const formats: Record<string, Intl.NumberFormat> = {};

/** Replaces i18next's `number`, which builds a format for every new value and keeps them all. */
export function numberText(
  value: number,
  locale: string | undefined,
  { minimumFractionDigits = 0 }: Intl.NumberFormatOptions,
): string {
  const key = `${locale} ${minimumFractionDigits}`;
  formats[key] ??= new Intl.NumberFormat(locale, { minimumFractionDigits });
  return formats[key].format(value);
}
