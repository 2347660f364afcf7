import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {setVariable} from '../../document';
import {entryIn, entryName, warningFor} from '../../solver';
import {Button, Chip, Formula, toast} from '../../ui';

const CHIP_SIZE = 14;

/** The values that a formula reads from the table, each of which opens to be changed. */
export function VariableChips({inputs, onEdit}) {
  return Object.entries(inputs)
    .filter(([, latex]) => latex !== null)
    .map(([name, latex]) => (
      <Chip
        key={name}
        tone={warningFor(name) ? 'lime' : 'mint'}
        icon={warningFor(name) && TriangleAlert}
        onPress={() => onEdit(name)}>
        <Formula
          latex={`\\textstyle\\mathstrut ${entryName({name, latex})}=${latex}`}
          size={CHIP_SIZE}
        />
      </Chip>
    ));
}

/** Puts a formula such as g=9.81 in the table. Shows nothing for any other. */
export function DefineButton({latex, variables, edit}) {
  const {t} = useTranslation();
  const entry = useMemo(() => entryIn(latex, variables), [latex, variables]);
  if (!entry || variables[entry.name] === entry.latex) return null;

  function define() {
    edit((current) => setVariable(current, entry.name, entry.latex));
    toast(t(warningFor(entry.name)?.code ?? 'variables.defined'));
  }

  return (
    <Button
      variant="link"
      icon={Plus}
      label={t(
        entry.name in variables ? 'variables.redefine' : 'variables.define',
      )}
      onPress={() => define()}
    />
  );
}
