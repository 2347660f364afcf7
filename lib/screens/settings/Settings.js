import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {valueLatex} from '../../numbers';
import {useOnlineService, useSettings, useStore} from '../../services';
import {DECIMAL_PLACES} from '../../store';
import {
  Button,
  Card,
  confirm,
  Formula,
  Header,
  Label,
  ListRow,
  Screen,
  Segmented,
  space,
  Stepper,
  Switch,
  toast,
  toastError,
  useGoBack,
} from '../../ui';
import {column} from './column';

// Each language names itself, so that it can be found from the other.
const LANGUAGES = [
  {value: 'en', label: 'English'},
  {value: 'es', label: 'Español'},
];

const styles = StyleSheet.create({
  column,
  section: {gap: space.sm, padding: space.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  licences: {padding: space.lg},
  grow: {flex: 1},
});

function Section({title, note, children}) {
  return (
    <Card style={styles.section}>
      <Label role="heading" variant="strong">
        {title}
      </Label>
      {children}
      {note && (
        <Label variant="caption" tone="soft">
          {note}
        </Label>
      )}
    </Card>
  );
}

export function Settings({navigation}) {
  const {t, i18n} = useTranslation();
  const store = useStore();
  const {hasHints} = useOnlineService();
  const [{angleUnit, decimals, aiEnabled}, changeSettings] = useSettings();
  const goBack = useGoBack();
  const setter = (name) => (value) =>
    changeSettings({[name]: value}).catch(toastError);

  const eraseAll = async () => {
    const question = {
      title: t('settings.eraseQuestion'),
      body: t('settings.eraseWarning'),
      action: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await store.eraseAll();
    // New tabs, so that none keeps what it was showing.
    navigation.reset({routes: [{name: 'Tabs'}]});
    toast(i18n.t('settings.erased'));
  };

  return (
    <Screen header={<Header title={t('settings.title')} onBack={goBack} />}>
      <ScrollView contentContainerStyle={styles.column}>
        <Section title={t('settings.angleUnit')} note={t('settings.angleNote')}>
          <Segmented
            label={t('settings.angleUnit')}
            options={['deg', 'rad'].map((value) => ({
              value,
              label: t(`settings.${value}`),
            }))}
            value={angleUnit}
            onChange={setter('angleUnit')}
          />
        </Section>
        <Section title={t('settings.decimals')}>
          <View style={styles.row}>
            <Formula
              latex={`\\pi\\approx ${valueLatex([Math.PI, 0], {decimals})}`}
              style={styles.grow}
            />
            <Stepper
              label={t('settings.decimals')}
              less={{icon: Minus, label: t('settings.fewerDecimals')}}
              more={{icon: Plus, label: t('settings.moreDecimals')}}
              steps={DECIMAL_PLACES}
              value={decimals}
              onChange={setter('decimals')}
            />
          </View>
        </Section>
        <Section title={t('settings.language')}>
          <Segmented
            label={t('settings.language')}
            options={LANGUAGES}
            value={i18n.resolvedLanguage}
            onChange={setter('locale')}
          />
        </Section>
        <Section
          title={t('settings.online')}
          note={t(hasHints ? 'settings.hintsNote' : 'online.noHintAddress')}>
          <Switch
            label={t('settings.hints')}
            value={aiEnabled}
            onChange={setter('aiEnabled')}
          />
        </Section>
        <Card>
          <ListRow
            icon={Scale}
            title={t('settings.licences')}
            caption={t('settings.licencesNote')}
            onPress={() => navigation.navigate('Licences')}
            style={styles.licences}
          />
        </Card>
        <Section title={t('settings.data')} note={t('settings.dataNote')}>
          <Button
            variant="danger"
            icon={Trash}
            label={t('settings.erase')}
            onPress={() => eraseAll().catch(toastError)}
          />
        </Section>
      </ScrollView>
    </Screen>
  );
}
