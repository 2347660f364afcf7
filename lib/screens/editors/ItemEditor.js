import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {memo, useImperativeHandle, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../document';
import {useKeys, useLeaveWarning} from '../../services';
import {
  Button,
  Header,
  colors,
  confirmDiscard,
  useIsWide,
  useStableCallback,
} from '../../ui';
import {EDITORS} from './editors';

const styles = StyleSheet.create({
  frame: {backgroundColor: colors.board},
});

const draftOf = (item, blank) =>
  Object.fromEntries(
    Object.entries(blank).map(([field, value]) => [
      field,
      item?.payload[field] ?? value,
    ]),
  );

const EditorHeader = memo(({title, canSave, onSave, onClose}) => {
  const {t} = useTranslation();
  const isWide = useIsWide();
  return (
    <Header
      title={title}
      onBack={isWide ? undefined : onClose}
      onClose={isWide ? onClose : undefined}>
      <Button
        label={t('common.save')}
        variant="primary"
        disabled={!canSave}
        onPress={() => onSave()}
      />
    </Header>
  );
});
EditorHeader.displayName = 'EditorHeader';

/** The frame of every editor. It holds the draft, and never drops one without asking. */
export function ItemEditor({target, session, onSave, onClose, style, ref}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const {title, blank, content, Body} = EDITORS[target.kind];
  const [original] = useState(() => draftOf(target.item, blank));
  const [draft, setDraft] = useState(original);

  const isChanged = Object.keys(blank).some(
    (field) => draft[field] !== original[field],
  );
  const excess = draft[content].length - (LIMITS[content] ?? Infinity);
  const error = excess > 0 ? t('formula.tooLong', {count: excess}) : undefined;

  const mayLeave = async () => !isChanged || confirmDiscard();
  const leaveBy = async (leave) => (await mayLeave()) && leave();
  const close = useStableCallback(() => leaveBy(onClose));
  const save = useStableCallback((derived, awaitedId) => {
    if (!error)
      onSave(draft[content].trim() ? draft : null, derived, awaitedId);
  });

  useImperativeHandle(ref, () => ({id: target.id, mayLeave}));
  useLeaveWarning(isChanged);
  // Filling the screen, the editor is what Back closes.
  usePreventRemove(isChanged || !isWide, ({data}) =>
    leaveBy(isWide ? () => navigation.dispatch(data.action) : onClose),
  );
  useKeys(({key, command, inDialog}) => {
    if (inDialog) return false;
    const action = command ? {Enter: save, s: save}[key] : {Escape: close}[key];
    action?.();
    return Boolean(action);
  }, useIsFocused());

  return (
    <View role="region" aria-label={t(title)} style={[styles.frame, style]}>
      <EditorHeader
        title={t(title)}
        canSave={!error}
        onSave={save}
        onClose={close}
      />
      <Body
        draft={draft}
        target={target}
        session={session}
        error={error}
        onChange={(fields) => setDraft((last) => ({...last, ...fields}))}
        onSave={save}
      />
    </View>
  );
}
