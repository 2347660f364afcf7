import {usePreventRemove} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {addItems, findItems, replaceItem, reviseShape} from '../../../document';
import {colors} from '../../../ui';
import {createPen} from './pen';

const FIRST_STYLE = {stroke: colors.ink, fill: null, strokeWidth: 2};

const isShape = ({kind}) => kind === 'shape';

const styleOf = ({payload: {stroke, fill, strokeWidth}}) => ({
  stroke,
  fill,
  strokeWidth,
});

/** A fill has the colour of its line. */
function changedStyle(style, changes) {
  const {
    stroke,
    strokeWidth,
    isFilled = Boolean(style.fill),
  } = {...style, ...changes};
  return {stroke, fill: isFilled ? stroke : null, strokeWidth};
}

const restyled = (document, ids, changes) =>
  findItems(document, ids)
    .filter(isShape)
    .reduce((changed, shape) => {
      const style = changedStyle(styleOf(shape), changes);
      const isSame = Object.keys(style).every(
        (field) => style[field] === shape.payload[field],
      );
      return isSame ? changed : replaceItem(changed, reviseShape(shape, style));
    }, document);

/**
 * Draw mode. Its `mode` is 'drawing', 'moving', or null while it is closed. The
 * style is that of the selected shapes, if any, and of those drawn next.
 */
export function useDrawing({document, edit}, {ids, selected, select}) {
  const [mode, setMode] = useState(null);
  const [type, setType] = useState('path');
  const [penStyle, setPenStyle] = useState(FIRST_STYLE);
  const [showsStyle, setShowsStyle] = useState(false);
  // What a slider is trying out. It becomes one edit when the finger lifts.
  const [trial, setTrial] = useState(null);

  const pen = useMemo(
    () =>
      createPen({
        type,
        style: penStyle,
        onLower: () => setShowsStyle(false),
        onDraw: (shape) => edit((current) => addItems(current, [shape])),
      }),
    [edit, penStyle, type],
  );

  const open = useCallback(
    (shape) => setMode(shape ? 'moving' : 'drawing'),
    [],
  );
  const close = () => {
    setMode(null);
    setShowsStyle(false);
  };
  const stepBack = showsStyle ? () => setShowsStyle(false) : close;
  usePreventRemove(Boolean(mode), stepBack);

  const takePen = () => {
    select([]);
    setMode('drawing');
  };
  const selectedShape = selected.find(isShape);
  const style = selectedShape ? styleOf(selectedShape) : penStyle;
  const tried = showsStyle ? trial : null;

  return {
    mode,
    type,
    pen: mode === 'drawing' ? pen : null,
    style: changedStyle(style, tried),
    shownItems: (tried ? restyled(document, ids, tried) : document).items,
    showsStyle,
    open,
    close,
    stepBack,
    toggleStyle: () => setShowsStyle(!showsStyle),
    toggleMode: () => (mode === 'drawing' ? setMode('moving') : takePen()),
    chooseType(chosen) {
      setType(chosen);
      takePen();
    },
    tryStyle: setTrial,
    setStyle(changes) {
      setTrial(null);
      setPenStyle(changedStyle(style, changes));
      edit((current) => restyled(current, ids, changes));
    },
  };
}
