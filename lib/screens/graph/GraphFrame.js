import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  Button,
  FloatingProgress,
  Header,
  PartBoundary,
  Screen,
  colors,
  space,
  useIsSideways,
  useIsWide,
} from '../../ui';
import {ExportSheet} from '../export';

const styles = StyleSheet.create({
  column: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  plot: {flex: 1, overflow: 'hidden', backgroundColor: colors.paper},
  below: {flex: 1, borderTopWidth: 1, borderColor: colors.hairline},
  beside: {
    width: '50%',
    maxWidth: 390,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  panel: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  export: {alignSelf: 'flex-start'},
});

/** The screen of a graph: its plot, and below or beside it a panel. A `dock` takes the panel's place, unless both fit. */
export function GraphFrame({
  title,
  placing,
  canPlace,
  plot,
  dock,
  panelKey,
  children,
}) {
  const {t} = useTranslation();
  const [isWide, isSideways] = [useIsWide(), useIsSideways()];
  const isBeside = isWide || isSideways;
  const [exported, setExported] = useState(null);
  const {work} = placing;

  const openExport = async () => {
    const document = await placing.alone();
    if (document) setExported({document, visible: true});
  };

  const header = (
    <Header title={title} onBack={placing.goBack}>
      <Button
        label={t(placing.isNew ? 'graph.place' : 'common.save')}
        variant="primary"
        disabled={!canPlace || work.busy}
        onPress={placing.place}
      />
    </Header>
  );

  return (
    <Screen header={header}>
      <View style={isBeside ? styles.row : styles.column}>
        <View style={styles.plot}>
          <PartBoundary>{plot}</PartBoundary>
          {work.busy && (
            <FloatingProgress
              label={t('graph.preparing')}
              value={work.progress}
              onCancel={work.cancel}
            />
          )}
        </View>
        <View style={isBeside ? styles.beside : !dock && styles.below}>
          {(!dock || isWide) && (
            <ScrollView
              key={panelKey}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.panel}>
              {children}
              <Button
                variant="link"
                icon={Share}
                label={t('graph.export')}
                disabled={!canPlace || work.busy}
                onPress={openExport}
                style={styles.export}
              />
            </ScrollView>
          )}
          {dock}
        </View>
      </View>
      {exported && (
        <ExportSheet
          {...exported}
          hasScope={false}
          onClose={() => setExported({...exported, visible: false})}
        />
      )}
    </Screen>
  );
}
