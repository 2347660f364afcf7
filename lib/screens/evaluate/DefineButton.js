import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {setVariable} from '../../document';
import {entryIn, warningFor} from '../../solver';
import {Button, toast} from '../../ui';

/** Puts a formula such as g=9.81 in the table. Shows nothing for any other. */
export function DefineButton({latex, variables, edit, disabled, inTable}) {
  const {t} = useTranslation();
  const entry = useMemo(() => entryIn(latex, variables), [latex, variables]);
  if (!entry || variables[entry.name] === entry.latex) return null;

  const adding = inTable ? 'variables.defineThis' : 'variables.define';

  function define() {
    edit((current) => setVariable(current, entry.name, entry.latex));
    toast(t(warningFor(entry.name)?.code ?? 'variables.defined'));
  }

  return (
    <Button
      variant="link"
      icon={Plus}
      label={t(entry.name in variables ? 'variables.redefine' : adding)}
      disabled={disabled}
      onPress={() => define()}
    />
  );
}
