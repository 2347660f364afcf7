import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createItem, LIMITS} from '../../document';
import {escapeMarkdown} from '../../markdown';
import {useOnlineService, useSettings, useWork} from '../../services';
import {
  Button,
  errorText,
  Formula,
  Notice,
  Progress,
  Prose,
  Sheet,
} from '../../ui';
import {Refusal} from '../../work';

// Trying again helps with anything but these.
const LASTING = ['online.hintsOff', 'online.noHintAddress'];

// A hint comes from outside, so nothing in it is read as markup.
const asPlainProse = (hint) =>
  hint
    .split(/\s*\n\s*/)
    .map(escapeMarkdown)
    .join('\n\n')
    .slice(0, LIMITS.markdown);

export function HintSheet({formula: {latex, save}, onClose}) {
  const {t} = useTranslation();
  const online = useOnlineService();
  const [{aiEnabled}] = useSettings();
  const {run, busy} = useWork();
  const [{markdown, error}, setReply] = useState({});

  const ask = useCallback(() => {
    const request = async ({signal}) => {
      await online.requireConnection();
      if (!aiEnabled) throw new Refusal('online.hintsOff');
      return online.hint(latex, {signal});
    };
    run(request).then(
      (hint) => hint && setReply({markdown: asPlainProse(hint)}),
      (refusal) => setReply({error: refusal}),
    );
  }, [run, online, aiEnabled, latex]);
  useEffect(ask, [ask]);

  const insert = markdown && (
    <Button
      variant="primary"
      label={t('online.insert')}
      onPress={() => save(createItem('text', {markdown}))}
    />
  );

  return (
    <Sheet visible title={t('online.ask')} footer={insert} onClose={onClose}>
      <Formula latex={latex} align="center" />
      {busy && <Progress label={t('online.asking')} onCancel={onClose} />}
      {markdown && <Prose markdown={markdown} />}
      {error && !busy && (
        <Notice
          tone="warning"
          text={errorText(t, error)}
          action={
            LASTING.includes(error.code)
              ? undefined
              : {label: t('common.retry'), onPress: ask}
          }
        />
      )}
    </Sheet>
  );
}
