/**
 * What can be done with the formula that is being edited. A row is {id, icon,
 * label, name, isOffered(settings)} with either `run(formula)`, or `getPanel`,
 * whose component is mounted with {formula, onClose}.
 */
export const ACTIONS = [];
