/** The longest that each text may be, in characters. */
export const LIMITS = {title: 120, latex: 10000, markdown: 20000};
