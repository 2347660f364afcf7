import Copy from 'lucide-react-native/icons/copy';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  ErrorBoundary,
  Icon,
  Label,
  MenuButton,
  Touchable,
  colors,
  radius,
  space,
  toast,
} from '../../ui';
import {modifiedText} from './dates';
import {Thumbnail} from './Thumbnail';

const styles = StyleSheet.create({
  opener: {flex: 1, overflow: 'hidden', borderRadius: radius.control},
  problem: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.control,
  },
  problemText: {textAlign: 'center'},
  caption: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: space.md,
    paddingRight: space.xxl,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  title: {fontSize: 14},
  menu: {position: 'absolute', right: -space.xs, bottom: space.xs},
});

export const DocumentCard = memo(
  ({document, actions, width, height, thumbnailHeight}) => {
    const {t, i18n} = useTranslation();
    const {id, problem, updatedAt} = document;
    const title = document.title ?? t('documents.unknownTitle');
    const problemText = problem && t(problem.code, problem.values);

    const edits = [
      {
        icon: Pencil,
        label: t('common.rename'),
        onPress: () => actions.askForTitle(document),
      },
      {
        icon: Copy,
        label: t('common.duplicate'),
        onPress: () => actions.duplicate(document),
      },
    ];
    const deletion = {
      icon: Trash,
      label: t('common.delete'),
      destructive: true,
      onPress: () => actions.remove({id, title}),
    };

    return (
      <Card style={{width, height}}>
        <Touchable
          onPress={() =>
            problem ? toast(problemText) : actions.open(document)
          }
          style={styles.opener}>
          <View style={{height: thumbnailHeight}}>
            {problem ? (
              <View style={styles.problem}>
                <Icon icon={FileX} tone="red" />
                <Label
                  variant="small"
                  tone="soft"
                  numberOfLines={4}
                  style={styles.problemText}>
                  {problemText}
                </Label>
              </View>
            ) : (
              <ErrorBoundary fallback={null} resetKey={document}>
                <Thumbnail
                  document={document}
                  width={width}
                  height={thumbnailHeight}
                />
              </ErrorBoundary>
            )}
          </View>
          <View style={styles.caption}>
            <Label variant="strong" numberOfLines={1} style={styles.title}>
              {title}
            </Label>
            <Label
              variant="small"
              tone={problem ? 'red' : 'soft'}
              numberOfLines={1}>
              {problem
                ? t('documents.unopenable')
                : modifiedText(updatedAt, i18n)}
            </Label>
          </View>
        </Touchable>
        <MenuButton
          tone="soft"
          label={t('documents.actions', {title})}
          items={problem ? [deletion] : [...edits, deletion]}
          style={styles.menu}
        />
      </Card>
    );
  },
);
DocumentCard.displayName = 'DocumentCard';
