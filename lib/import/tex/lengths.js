// prettier-ignore
export const POINTS = {
  pt: 1, bp: 1, px: 1, mm: 2.85, cm: 28.45, in: 72.27, em: 10, ex: 4.3, pc: 12,
  '\\baselineskip': 14, '\\textwidth': 400, '\\linewidth': 400, '\\columnwidth': 400,
  '\\textheight': 600, '\\fill': 96, '\\stretch': 96,
};
const LENGTH = /(-?\d*[.,]?\d*) ?(?:true)?(\\?[a-z]+)/;

export function pointsOf(length) {
  const [, amount, unit] = LENGTH.exec(length?.slice(0, 40) ?? '') ?? [];
  return Number(amount?.replace(',', '.') || 1) * POINTS[unit] || 0;
}
