import Maximize from 'lucide-react-native/icons/maximize-2';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../../services';
import {formulaPage} from '../../../typeset';
import {IconButton, Sheet} from '../../../ui';

const styles = StyleSheet.create({
  sheet: {maxWidth: 960},
  view: {height: 440, flexShrink: 1},
});

/** Opens the formula as KaTeX itself shows it: unbroken, and with MathML for screen readers. */
export const FullSizeButton = memo(({editor, style}) => {
  const {t, i18n} = useTranslation();
  const {PageView} = usePlatform();
  const [html, setHtml] = useState(null);
  const title = t('formula.fullSize');
  const open = () =>
    setHtml(formulaPage(editor.state().latex, {language: i18n.language}));
  return (
    <>
      <IconButton
        icon={Maximize}
        label={title}
        tone="soft"
        onPress={open}
        style={style}
      />
      {html && (
        <Sheet
          visible
          title={title}
          scroll={false}
          onClose={() => setHtml(null)}
          style={styles.sheet}>
          <View style={styles.view}>
            <PageView html={html} title={title} />
          </View>
        </Sheet>
      )}
    </>
  );
});
FullSizeButton.displayName = 'FullSizeButton';
