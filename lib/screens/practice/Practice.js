import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LEVELS} from '../../practice';
import {usePracticeRecord, useStayAwake, useStore} from '../../services';
import {
  Header,
  Progress,
  Screen,
  Segmented,
  TAB_EDGES,
  space,
  toastError,
  useIsSideways,
} from '../../ui';
import {Exercise} from './Exercise';
import {Figures} from './Figures';

const LEVEL_OPTIONS = LEVELS.map((value) => ({value, label: String(value)}));

const styles = StyleSheet.create({
  figures: {marginRight: space.lg},
  levels: {marginHorizontal: space.sm},
  loading: {margin: 'auto'},
});

export function Practice() {
  const {t} = useTranslation();
  const {practice} = useStore();
  const {stats, progress} = usePracticeRecord();
  const isSideways = useIsSideways();
  const isLoaded = Boolean(stats && progress);
  useStayAwake(useIsFocused());

  return (
    <Screen
      edges={TAB_EDGES}
      header={
        <Header large title={t('practice.title')}>
          {isLoaded && isSideways && (
            <Figures
              isCompact
              stats={stats}
              attempts={progress.attempts}
              style={styles.figures}
            />
          )}
          <Segmented
            snug
            showLabel
            label={t('practice.level')}
            options={LEVEL_OPTIONS}
            value={progress?.level}
            onChange={(level) => practice.setLevel(level).catch(toastError)}
            style={styles.levels}
          />
        </Header>
      }>
      {isLoaded ? (
        <Exercise stats={stats} progress={progress} />
      ) : (
        <Progress label={t('practice.loading')} style={styles.loading} />
      )}
    </Screen>
  );
}
