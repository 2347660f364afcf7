import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, space} from '../../ui';
import {Answer} from './Answer';

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 1},
  content: {gap: space.md},
});

/** Some choices and their answer, which scroll above the button that places it. */
export function AnswerPage({work, formula, onPlace, children}) {
  const {t} = useTranslation();
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        {children}
        <Answer work={work} formula={formula} />
      </ScrollView>
      <Button
        variant="primary"
        label={t('solveSheet.place')}
        disabled={!work.value?.latex}
        onPress={() => onPlace(work.value)}
      />
    </>
  );
}
