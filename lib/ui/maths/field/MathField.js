import {
  memo,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {hasSelection, spanOf, spanOfRow} from '../../../editor';
import {useWheel} from '../../../services';
import {typesetFormula} from '../../../typeset';
import {Label} from '../../controls/Label';
import {useLayoutSize} from '../../layout/sizes';
import {PictureView} from '../../pictures/PictureView';
import {spokenFormula} from '../../speech/formula';
import {TARGET, colors} from '../../theme';
import {useSettled} from '../../use-settled';
import {useEditorState} from '../use-math-editor';
import {Caret} from './Caret';
import {useFieldGesture} from './use-field-gesture';
import {useFieldKeys} from './use-field-keys';
import {useFieldLayout} from './use-field-layout';

const UNMEASURED = {width: 320, height: TARGET};

const styles = StyleSheet.create({
  row: {minHeight: TARGET, flexDirection: 'row', overflow: 'hidden'},
  field: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    ...Platform.select({web: {cursor: 'text'}}),
  },
  layer: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  placeholder: {marginLeft: 16},
  shade: {position: 'absolute', borderRadius: 2},
  slot: {backgroundColor: colors.mint, opacity: 0.5},
  selection: {backgroundColor: colors.blue, opacity: 0.25},
});

/** Shades the selection, or else the slot that the caret is in. */
function Shade({state, geometry}) {
  const isSelection = hasSelection(state);
  const {row} = state.caret;
  if (!isSelection && !row.owner) return null;
  return geometry
    .boxesOfSpan(isSelection ? spanOf(state) : spanOfRow(row))
    .map(({x: left, y: top, width, height}) => (
      <View
        key={top}
        style={[
          styles.shade,
          isSelection ? styles.selection : styles.slot,
          {left, top, width, height},
        ]}
      />
    ));
}

/** What stands before the formula, such as "y =", on the formula's baseline. */
const Prefix = memo(({latex, size, baseline}) => {
  const {t} = useTranslation();
  const picture = useMemo(
    () => typesetFormula(latex, {fontSize: size}),
    [latex, size],
  );
  return (
    <PictureView
      picture={picture}
      label={spokenFormula(t, latex)}
      style={{top: baseline - picture.baseline}}
    />
  );
});
Prefix.displayName = 'Prefix';

// A detector sets itself up again each time that it is drawn, which costs a frame.
const TouchLayer = memo(({gesture}) => (
  <GestureDetector gesture={gesture}>
    <View style={StyleSheet.absoluteFill} />
  </GestureDetector>
));
TouchLayer.displayName = 'TouchLayer';

/** The field takes the focus when it becomes active, and whenever it is worked on. */
function useFocusTaking(editor, fieldRef, {active, hasFocus, onFocus}) {
  const take = useEffectEvent(() => {
    if (Platform.OS === 'web') fieldRef.current.focus({preventScroll: true});
    else Keyboard.dismiss();
  });
  const onCommand = useEffectEvent(() => {
    if (!hasFocus) take();
    onFocus?.();
  });
  useEffect(() => {
    if (active) take();
  }, [active]);
  useEffect(() => editor.onFieldUse(() => onCommand()), [editor]);
}

/** A typeset formula with a caret in it. It is as high as the formula, unless `style` says otherwise. */
export function MathField({
  editor,
  label,
  placeholder,
  prefix,
  size = 24,
  active = true,
  inDialog = false,
  onSubmit,
  onFocus,
  style,
}) {
  const {t} = useTranslation();
  const state = useEditorState(editor);
  const fieldRef = useRef(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [frame, onLayout] = useLayoutSize();
  const layout = useFieldLayout(state, frame ?? UNMEASURED, size);
  const {picture, geometry, caretBox, view} = layout;
  const origin = [styles.layer, {left: -view.x, top: -view.y}];
  const settled = useSettled(state.latex);
  const spoken = useMemo(() => spokenFormula(t, settled), [t, settled]);

  const gesture = useFieldGesture(editor, layout);
  useFieldKeys(editor, {active, hasFocus, inDialog, onSubmit});
  useFocusTaking(editor, fieldRef, {active, hasFocus, onFocus});
  useWheel(fieldRef, ({deltaX, deltaY}) =>
    layout.scrollBy({x: deltaX, y: deltaY}),
  );

  return (
    <View
      style={[styles.row, {height: Math.max(TARGET, layout.height)}, style]}>
      {Boolean(prefix) && (
        <Prefix
          latex={prefix}
          size={size}
          baseline={picture.baseline - view.y}
        />
      )}
      <View
        ref={fieldRef}
        accessible
        role={Platform.select({web: 'textbox'})}
        aria-label={label}
        accessibilityValue={{text: spoken}}
        tabIndex={0}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        onLayout={onLayout}
        style={styles.field}>
        {!state.latex && placeholder && (
          <Label tone="soft" style={styles.placeholder}>
            {placeholder}
          </Label>
        )}
        <View style={origin}>
          {active && <Shade state={state} geometry={geometry} />}
        </View>
        <PictureView
          picture={picture}
          clip={view}
          label={spoken}
          style={styles.layer}
        />
        <View style={origin}>
          {active && !hasSelection(state) && <Caret box={caretBox} />}
        </View>
        <TouchLayer gesture={gesture} />
      </View>
    </View>
  );
}
