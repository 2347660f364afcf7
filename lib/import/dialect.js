const WHOLE_FILE =
  /(?:^|\})[ \t]*\\(?:documentclass|documentstyle|begin ?\{document\})/m;
const FENCE = /^[ \t]*(?:```|~~~)[\w-]* *$/m;

const TEX_SIGNS =
  /^[ \t]*%|\D % |\\(?:item|(?:sub)*section|chapter|usepackage|emph|noindent|[vh]space|question|part|input|cite|bye)\b|~\\(?:eq)?ref|\\begin\{(?:enumerate|itemize|frame|proof|theorem)/gm;
const MARKDOWN_SIGNS =
  /^(?:#{1,6} |[-*>] [^\\\n]|\d{1,3}[.)] |\|.*\|$|```)|\*\*[^\s*]|!\[[^\]\n]{0,200}\]\(|<\/[a-z]+>/gm;

// The start of a long source tells as much as all of it.
const SAMPLE = 100000;

const count = (source, signs) =>
  source.slice(0, SAMPLE).match(signs)?.length ?? 0;

/**
 * Whether the source is TeX, where % starts a comment and every $ is maths.
 * Anything else is read as Markdown, which may still hold TeX commands.
 */
export function isTex(source) {
  const sample = source.slice(0, SAMPLE);
  const fileAt = sample.search(WHOLE_FILE);
  const fenceAt = sample.search(FENCE);
  if (fileAt >= 0) return fenceAt < 0 || fileAt < fenceAt;
  return (
    fenceAt < 0 && count(source, TEX_SIGNS) > 4 * count(source, MARKDOWN_SIGNS)
  );
}

/** A fragment has no preamble to say that its "o is an ö. */
export const hasGermanShorthands = (source) =>
  count(source, /[a-zA-Z]"[aou][a-z"]/g) > 1 &&
  /\b(?:und|der|die|das|ist|eine?|f"ur)\b/i.test(source);
