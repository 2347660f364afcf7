// Four bytes a character still fit the 255 bytes that file systems allow.
const LONGEST_STEM = 60;

/** A title as a file name that every system, and a file URL, takes as it is. */
export function fileName(title, ending) {
  const words = title.replace(/[\p{C}\s/\\:*?"<>|%#]+/gu, ' ');
  const stem = [...words]
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${stem || 'Quadrille'}.${ending}`;
}
