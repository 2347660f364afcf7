export const setVariable = (document, name, latex) =>
  document.variables[name] === latex
    ? document
    : {...document, variables: {...document.variables, [name]: latex}};

export function removeVariable(document, name) {
  const {[name]: removed, ...variables} = document.variables;
  return removed === undefined ? document : {...document, variables};
}
