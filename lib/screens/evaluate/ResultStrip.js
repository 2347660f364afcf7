import Eraser from 'lucide-react-native/icons/eraser';
import Variable from 'lucide-react-native/icons/variable';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {evaluationOptions} from '../../document';
import {useSettings} from '../../services';
import {
  Formula,
  Icon,
  IconButton,
  Label,
  TARGET,
  Touchable,
  colors,
  space,
  useSettled,
  useStableCallback,
} from '../../ui';
import {ValuePrompt, VariablesSheet} from '../variables';
import {DefineButton} from './DefineButton';
import {useEvaluation} from './use-evaluation';
import {VariableChips} from './VariableChips';

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  // A tall result, such as a matrix, scrolls rather than push the formula away.
  window: {flex: 1, maxHeight: 2 * TARGET},
  line: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
  },
  result: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  value: {paddingVertical: space.xs},
  remove: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -space.xs,
    marginRight: -space.md,
  },
});

const Strip = memo(
  ({latex, isCurrent, lastResult, document, edit, onRemove}) => {
    const {t} = useTranslation();
    const [settings] = useSettings();
    const [editedName, setEditedName] = useState(null);
    const [showsTable, setShowsTable] = useState(false);
    const {variables} = document;
    const {value, latest} = useEvaluation(
      latex,
      variables,
      evaluationOptions(lastResult, settings),
    );
    const isNews = value?.isFinal && !value.answer.isAsWritten;
    const isShown = value && (lastResult || (isNews && isCurrent));
    const used = Object.entries(latest?.result.inputs ?? {}).filter(
      ([, input]) => input !== null,
    );
    const defining = {latex, variables, edit, disabled: !isCurrent};

    return (
      <View style={styles.strip}>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.window}>
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.line}>
            <View
              role="group"
              aria-label={t('evaluating.result')}
              aria-live={lastResult ? 'polite' : 'off'}
              style={styles.result}>
              {isShown && (
                <Formula
                  latex={value.line}
                  color={lastResult ? colors.blueText : colors.softInk}
                  style={styles.value}
                />
              )}
              {lastResult && !value && (
                <Label variant="caption" tone="soft">
                  {t('evaluating.working')}
                </Label>
              )}
              {lastResult && (
                <Touchable
                  aria-label={t('evaluating.remove')}
                  onPress={onRemove}
                  style={styles.remove}>
                  <Icon icon={Eraser} tone="soft" size={16} />
                </Touchable>
              )}
            </View>
            {used.length > 0 ? (
              <VariableChips entries={used} onEdit={setEditedName} />
            ) : (
              <DefineButton {...defining} />
            )}
          </ScrollView>
        </ScrollView>
        <IconButton
          icon={Variable}
          tone="soft"
          label={t('variables.title')}
          onPress={() => setShowsTable(true)}
        />
        {editedName && (
          <ValuePrompt
            name={editedName}
            document={document}
            edit={edit}
            onClose={() => setEditedName(null)}
          />
        )}
        {showsTable && (
          <VariablesSheet
            document={document}
            edit={edit}
            onClose={() => setShowsTable(false)}>
            <DefineButton inTable {...defining} />
          </VariablesSheet>
        )}
      </View>
    );
  },
);
Strip.displayName = 'Strip';

/**
 * The formula's value as it is typed, in grey, and in blue once Evaluate has made
 * it the formula's result. Beside it are the variables that it uses.
 */
export function ResultStrip({formula}) {
  const {lastResult} = formula.draft;
  const settled = useSettled(formula.latex);
  const latex = lastResult ? formula.latex : settled;
  const remove = useStableCallback(() => formula.change({lastResult: null}));
  return (
    <Strip
      latex={latex}
      isCurrent={latex === formula.latex}
      lastResult={lastResult}
      document={formula.document}
      edit={formula.edit}
      onRemove={remove}
    />
  );
}
