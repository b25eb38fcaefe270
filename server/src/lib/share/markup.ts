/** HTML or SVG that is safe to send. Only `markup` makes it. */
class Markup {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}
export type { Markup };

type Piece = Markup | string | number | false | null | undefined | Piece[];

function render(piece: Piece): string {
  if (piece instanceof Markup) return piece.text;
  if (Array.isArray(piece)) return piece.map(render).join('');
  if (piece === false || piece == null) return '';
  return String(piece).replace(/[&<>"']/g, char => ESCAPES[char]!);
}

const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** A template tag that escapes every value but other markup, so that users' text stays text. */
export const markup = (literals: TemplateStringsArray, ...pieces: Piece[]) =>
  new Markup(
    literals.map((literal, i) => literal + render(pieces[i])).join(''),
  );
