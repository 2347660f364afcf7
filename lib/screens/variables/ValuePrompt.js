import {useTranslation} from 'react-i18next';
import {setVariable} from '../../document';
import {parseFormula} from '../../latex';
import {entryIn, entryName} from '../../solver';
import {MathSheet} from '../../ui';

const STATEMENTS = ['relation', 'list'];

/** Why some LaTeX can't stand as a value, or undefined if it can. */
export function valueError(t, latex) {
  if (!latex.trim()) return t('variables.needsValue');
  const {ast, error} = parseFormula(latex);
  if (error) return t(error.code, error.values);
  return STATEMENTS.includes(ast.type) ? t('variables.needsValue') : undefined;
}

/** Asks for a variable's value, and puts it in the table. Mount it to open it. */
export function ValuePrompt({name, document, edit, onClose, onDone = onClose}) {
  const {t} = useTranslation();
  const {variables} = document;

  // Some write the whole of g=9.81, though the field has begun it for them.
  function valueIn(written) {
    const entry = entryIn(written, variables);
    return entry?.name === name ? entry.latex : written.trim();
  }

  return (
    <MathSheet
      title={
        name.length === 1
          ? t('variables.valueOf', {letter: name})
          : t('variables.value')
      }
      prefix={`${entryName({name, latex: variables[name]})}=`}
      initial={variables[name]}
      validate={(written) => valueError(t, valueIn(written))}
      onDone={(written) => {
        edit((current) => setVariable(current, name, valueIn(written)));
        onDone();
      }}
      onClose={onClose}
    />
  );
}
