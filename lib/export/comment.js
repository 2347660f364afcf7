/** Text that TeX and MATLAB skip, whatever line ends it holds. */
export const asComment = (text) =>
  text
    .split(/\r\n|[\n\r]/)
    .map((line) => `% ${line.replace(/\p{C}/gu, ' ')}`.trimEnd())
    .join('\n');
