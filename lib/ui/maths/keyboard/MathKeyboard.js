import {memo, useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {cellAround} from '../../../editor';
import {Label} from '../../controls/Label';
import {Touchable} from '../../controls/Touchable';
import {TARGET, colors, radius, space} from '../../theme';
import {useEditorState} from '../use-math-editor';
import {KeyGrid} from './KeyGrid';
import {PAGES} from './pages';

const styles = StyleSheet.create({
  keyboard: {backgroundColor: colors.board},
  tabs: {
    flexDirection: 'row',
    marginBottom: -space.xs,
    paddingHorizontal: space.sm,
  },
  tab: {flex: 1, minHeight: TARGET, paddingVertical: space.xs},
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chosen: {backgroundColor: colors.ink},
});

function useIsSystemKeyboardUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((one) => one.remove());
  }, []);
  return isUp;
}

function PageTabs({page, onChange}) {
  const {t} = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {PAGES.map((one) => (
        <Touchable
          key={one.name}
          role="tab"
          aria-label={t(one.name)}
          aria-selected={one === page}
          onPress={() => onChange(one)}
          style={styles.tab}>
          <View style={[styles.face, one === page && styles.chosen]}>
            <Label
              tone={one === page ? 'white' : 'ink'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {one.text}
            </Label>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** The keys of a maths field. They give way to the system's keyboard. */
export const MathKeyboard = memo(({editor, style}) => {
  const {t} = useTranslation();
  const [page, setPage] = useState(PAGES[0]);
  const [isShifted, setIsShifted] = useState(false);
  const isInTable = useEditorState(editor, (state) =>
    Boolean(cellAround(state)),
  );
  const rows = useMemo(
    () => page.rows({isShifted, isInTable}),
    [page, isShifted, isInTable],
  );
  const onPress = useCallback(
    ({command}) => {
      if (command) editor.run(...command);
      setIsShifted((wasShifted) => !command && !wasShifted);
    },
    [editor],
  );

  if (useIsSystemKeyboardUp()) return null;
  return (
    <View
      role="group"
      aria-label={t('keys.keyboard')}
      style={[styles.keyboard, style]}>
      <PageTabs page={page} onChange={setPage} />
      <KeyGrid rows={rows} onPress={onPress} />
    </View>
  );
});
MathKeyboard.displayName = 'MathKeyboard';
