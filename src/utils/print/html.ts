import escapeHtml from 'escape-html';

/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue =
  Html | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every string, joins arrays and omits `false`, `null` and `undefined`. */
export function html(
  parts: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: parts
      .map((part, index) => part + serializeValue(values[index]))
      .join(''),
  };
}
