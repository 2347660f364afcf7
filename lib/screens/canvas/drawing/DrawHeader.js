import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Header, space} from '../../../ui';
import {HistoryButtons} from '../HistoryButtons';

const styles = StyleSheet.create({
  done: {marginLeft: space.sm},
});

export function DrawHeader({canvas: {session, drawing}}) {
  const {t} = useTranslation();
  return (
    <Header title={t('drawing.draw')} onBack={drawing.close}>
      <HistoryButtons session={session} />
      <Button
        label={t('common.done')}
        variant="primary"
        onPress={drawing.close}
        style={styles.done}
      />
    </Header>
  );
}
