import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  Card,
  Header,
  Label,
  ListRow,
  Screen,
  Sheet,
  space,
  useGoBack,
} from '../../ui';
import {column} from './column';
import licences from './generated/licences.json';

const styles = StyleSheet.create({
  column: {...column, gap: space.sm},
});

export function Licences() {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const [opened, setOpened] = useState(null);
  return (
    <Screen header={<Header title={t('settings.licences')} onBack={goBack} />}>
      <FlatList
        maxToRenderPerBatch={4}
        data={licences}
        keyExtractor={({name}) => name}
        contentContainerStyle={styles.column}
        renderItem={({item}) => (
          <Card>
            <ListRow
              title={item.name}
              caption={item.licence}
              onPress={() => setOpened(item)}
            />
          </Card>
        )}
      />
      {opened && (
        <Sheet visible title={opened.name} onClose={() => setOpened(null)}>
          <Label variant="caption" tabIndex={0}>
            {opened.text}
          </Label>
        </Sheet>
      )}
    </Screen>
  );
}
