import Plus from 'lucide-react-native/icons/plus';
import Variable from 'lucide-react-native/icons/variable';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {removeVariable, setVariable} from '../../document';
import {useComputed, useSettings} from '../../services';
import {checkVariables, entryIn} from '../../solver';
import {Button, EmptyState, MathSheet, Sheet, toast} from '../../ui';
import {ValuePrompt} from './ValuePrompt';
import {VariableRow} from './VariableRow';

/** A document's variable table, with any `children` among its buttons. Mount it to open it. */
export function VariablesSheet({document, edit, onClose, children}) {
  const {t} = useTranslation();
  const [{angleUnit: angle, decimals}] = useSettings();
  const [editedName, setEditedName] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const {variables} = document;
  const entries = Object.entries(variables).map(([name, latex]) => ({
    name,
    latex,
  }));
  const {value: checks} = useComputed(
    useCallback(
      () => checkVariables(variables, {angle, decimals}),
      [variables, angle, decimals],
    ),
  );

  const add = ({name, latex}) =>
    edit((current) => setVariable(current, name, latex));

  function remove(entry) {
    edit((current) => removeVariable(current, entry.name));
    toast(t('variables.removed'), {
      action: {label: t('common.undo'), onPress: () => add(entry)},
    });
  }

  const footer = (
    <>
      {children}
      <Button
        variant="primary"
        icon={Plus}
        label={t('variables.add')}
        onPress={() => setIsAdding(true)}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('variables.title')}
      footer={footer}
      scroll={entries.length > 0}
      onClose={onClose}>
      {entries.length === 0 ? (
        <EmptyState
          icon={Variable}
          title={t('variables.empty')}
          text={t('variables.emptyHint')}
        />
      ) : (
        <View role="list">
          {entries.map((entry) => (
            <VariableRow
              key={entry.name}
              entry={entry}
              check={checks?.[entry.name]}
              onEdit={() => setEditedName(entry.name)}
              onRemove={() => remove(entry)}
            />
          ))}
        </View>
      )}
      {editedName && (
        <ValuePrompt
          name={editedName}
          document={document}
          edit={edit}
          onClose={() => setEditedName(null)}
        />
      )}
      {isAdding && (
        <MathSheet
          title={t('variables.new')}
          placeholder={t('variables.example')}
          validate={(latex) =>
            entryIn(latex, variables) ? undefined : t('variables.needsEntry')
          }
          onDone={(latex) => {
            add(entryIn(latex, variables));
            setIsAdding(false);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
