/** How a field reads one separator that is followed by exactly three digits, as in "17,671". */
export type SeparatorMeaning = 'thousands' | 'decimal' | 'ambiguous';

export type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'empty' }
  | { kind: 'invalid' }
  | { kind: 'ambiguous'; asThousands: number; asDecimal: number };

const ONE_GROUP_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
/** A space or apostrophe before a group of three digits, as in "17 671". */
const GROUP_SPACE_PATTERN = /(\d)[\s'’](?=\d{3}(\D|$))/g;

/** Reads a number as people type it: with a decimal point or comma, and with or without thousands separators. */
export function parseTypedNumber(input: string, separatorMeaning: SeparatorMeaning = 'ambiguous'): TypedNumber {
  const text = input.trim().replace(GROUP_SPACE_PATTERN, '$1');
  if (text === '') return { kind: 'empty' };

  const asDecimal = Number(text.replace(',', '.'));
  if (ONE_GROUP_PATTERN.test(text)) {
    const asThousands = Number(text.replace(/[.,]/, ''));
    if (separatorMeaning === 'ambiguous') return { kind: 'ambiguous', asThousands, asDecimal };
    return { kind: 'number', value: separatorMeaning === 'thousands' ? asThousands : asDecimal };
  }
  if (UNGROUPED_PATTERN.test(text)) return { kind: 'number', value: asDecimal };
  if (COMMA_GROUPED_PATTERN.test(text)) return { kind: 'number', value: Number(text.replaceAll(',', '')) };
  if (POINT_GROUPED_PATTERN.test(text)) {
    return { kind: 'number', value: Number(text.replaceAll('.', '').replace(',', '.')) };
  }
  return { kind: 'invalid' };
}
