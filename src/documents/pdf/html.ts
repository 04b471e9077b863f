import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Content = string | number | false | null | Html | Content[];

function render(content: Content): string {
  if (content === false || content === null) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  return typeof content === 'object'
    ? content.markup
    : escapeHtml(String(content));
}

/**
 * A template that escapes every value but other templates. It isn't named
 * `html` because Prettier would then add spaces around users' text.
 */
export function markup(
  parts: TemplateStringsArray,
  ...values: Content[]
): Html {
  return {
    markup: parts.map((part, at) => part + render(values[at] ?? null)).join(''),
  };
}

/** A user's text with its line breaks and its own writing direction; nothing if blank. */
export function paragraph(text: string, className = ''): Html | false {
  return (
    text.trim() !== '' &&
    markup`<p class="typed ${className}" dir="auto">${text.trim()}</p>`
  );
}
