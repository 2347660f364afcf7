// How a definition says what arguments it takes.

const XPARSE_PARAMETER = /[mos]|[dr]([[(<]).|(?:O|[DR]([[(<]).)\{([^{}]*)\}/g;

/** LaTeX's [2][default]. */
export function countedParameters(scanner) {
  const length = Math.min(9, parseInt(scanner.option(), 10) || 0);
  const fallback = scanner.option();
  return Array.from({length}, (_, at) =>
    at === 0 && fallback !== null ? {opener: '[', fallback} : {},
  );
}

/** xparse's {s O{default} m}. */
export const specifiedParameters = (scanner) =>
  [...scanner.argument().matchAll(XPARSE_PARAMETER)].map(
    ([letter, bracket, bracketWithFallback, fallback]) =>
      letter === 'm'
        ? {}
        : {
            opener:
              letter === 's' ? '*' : (bracket ?? bracketWithFallback ?? '['),
            fallback,
          },
  );
