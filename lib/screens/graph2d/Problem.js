import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Message, colors, space} from '../../ui';
import {ValuePrompt} from '../variables';

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.blush,
  },
  message: {flex: 1, paddingVertical: space.sm},
});

/** Why a function isn't drawn. A missing value can be given on the spot. */
export function Problem({problem, session, style}) {
  const {t} = useTranslation();
  const [asked, setAsked] = useState(null);
  return (
    <View role="alert" style={[styles.problem, style]}>
      <View style={styles.message}>
        <Message message={problem} tone="red" />
      </View>
      {problem.code === 'maths.needsVariable' && (
        <Button
          variant="link"
          label={t('common.giveValue')}
          onPress={() => setAsked(problem.values.name)}
        />
      )}
      {asked && (
        <ValuePrompt
          name={asked}
          document={session.document}
          edit={session.edit}
          onClose={() => setAsked(null)}
        />
      )}
    </View>
  );
}
