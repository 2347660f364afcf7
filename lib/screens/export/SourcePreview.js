import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {useWork} from '../../services';
import {errorText, Label, space} from '../../ui';
import {PreviewSpinner} from './PreviewFrame';

const styles = StyleSheet.create({
  source: {padding: space.md, fontSize: 12, lineHeight: 17},
});

const MOST_CHARACTERS = 6000;

const opening = (text) =>
  text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS)}…` : text;

export function SourcePreview({document, source, inputs}) {
  const {t} = useTranslation();
  const {run} = useWork();
  const [text, setText] = useState();

  useEffect(() => {
    run(({signal}) => source(document, {...inputs, signal})).then(
      (written) => written && setText(opening(written)),
      (error) => setText(errorText(t, error)),
    );
  }, [run, source, document, inputs, t]);

  if (!text) return <PreviewSpinner />;
  return (
    <ScrollView tabIndex={0} nestedScrollEnabled>
      <Label variant="mono" style={styles.source}>
        {text}
      </Label>
    </ScrollView>
  );
}
