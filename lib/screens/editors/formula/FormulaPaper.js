import {useIsFocused} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {typesetFormula} from '../../../typeset';
import {
  Chip,
  MathField,
  Paper,
  space,
  useIsRoomy,
  useSettled,
} from '../../../ui';
import {FullSizeButton} from './FullSizeButton';

const FORMULA_SIZE = 26;
const SMALL_SIZE = 21;

const styles = StyleSheet.create({
  paper: {flex: 1},
  field: {flex: 1, marginLeft: space.lg, marginRight: space.xxl},
  problem: {margin: space.sm, alignItems: 'flex-start'},
  fullSize: {position: 'absolute', top: 0, right: space.xs},
});

export function FormulaPaper({editor, latex, error, onSubmit}) {
  const {t} = useTranslation();
  const settled = useSettled(latex);
  const [fault] = useMemo(() => typesetFormula(settled).errors, [settled]);
  const problem = error ?? (fault && t(fault.code, fault.values));
  return (
    <Paper style={styles.paper}>
      <MathField
        editor={editor}
        label={t('formula.field')}
        placeholder={t('formula.hint')}
        size={useIsRoomy() ? FORMULA_SIZE : SMALL_SIZE}
        active={useIsFocused()}
        onSubmit={onSubmit}
        style={styles.field}
      />
      {problem && (
        <View role={error ? 'alert' : 'status'} style={styles.problem}>
          <Chip tone="red" icon={TriangleAlert} label={problem} />
        </View>
      )}
      {latex !== '' && !error && (
        <FullSizeButton editor={editor} style={styles.fullSize} />
      )}
    </Paper>
  );
}
