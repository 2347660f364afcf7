import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {answerItems} from '../../document';
import {mainPart, partAt, readSubject} from '../../rules';
import {
  Message,
  Notice,
  Segmented,
  Sheet,
  space,
  toastError,
  useIsSideways,
} from '../../ui';
import {OfferList} from './OfferList';
import {PartPicker} from './PartPicker';
import {SolveFor} from './SolveFor';
import {Substitute} from './Substitute';

const styles = StyleSheet.create({
  // One height for every list, so that the formula stays under the finger.
  sheet: {height: 660},
  stacked: {flexShrink: 1, gap: space.md},
  sideBySide: {flexShrink: 1, flexDirection: 'row', gap: space.xl},
  half: {flex: 1},
});

const PAGES = [
  {label: 'transform.rules', Page: OfferList, usesPart: true},
  {label: 'transform.substitute', Page: Substitute},
  {label: 'transform.solveFor', Page: SolveFor},
];

function Transformations({subject, formula}) {
  const {t} = useTranslation();
  const isSideways = useIsSideways();
  const [opened, setOpened] = useState(0);
  const [part, setPart] = useState(() =>
    formula.selection ? partAt(subject, formula.selection) : mainPart(subject),
  );
  const {Page, usesPart} = PAGES[opened];

  function place({latex, notes = []}) {
    try {
      formula.save(answerItems({latex, notes}, t));
    } catch (error) {
      toastError(error);
    }
  }

  return (
    <View style={isSideways ? styles.sideBySide : styles.stacked}>
      <View style={isSideways && styles.half}>
        <PartPicker
          subject={subject}
          part={usesPart ? part : null}
          onPick={(picked) => {
            setPart(picked);
            setOpened(0);
          }}
        />
        <Segmented
          label={t('transform.kind')}
          options={PAGES.map(({label}, value) => ({value, label: t(label)}))}
          value={opened}
          onChange={setOpened}
        />
      </View>
      <View
        key={`${opened} ${part.start} ${part.end}`}
        style={[styles.stacked, isSideways && styles.half]}>
        <Page
          subject={subject}
          part={part}
          formula={formula}
          onPlace={(answer) => place(answer)}
        />
      </View>
    </View>
  );
}

/** Rewrites a formula by a rule, a substitution or solving, and puts the result below it. */
export function TransformSheet({formula, onClose}) {
  const {t} = useTranslation();
  const isSideways = useIsSideways();
  const [subject] = useState(() =>
    readSubject(formula.latex, formula.document.variables),
  );
  return (
    <Sheet
      visible
      title={t('transform.title')}
      scroll={false}
      broad={isSideways && !subject.error}
      style={!subject.error && styles.sheet}
      onClose={onClose}>
      {subject.error ? (
        <Notice tone="error">
          <Message message={subject.error} />
        </Notice>
      ) : (
        <Transformations subject={subject} formula={formula} />
      )}
    </Sheet>
  );
}
