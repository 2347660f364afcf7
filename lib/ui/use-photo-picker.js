import {useCallback} from 'react';
import {getI18n} from 'react-i18next';
import {usePlatform, useStore, useWork} from '../services';
import {toastError} from './feedback/errors';
import {confirm} from './overlays/prompts';

async function offerSettings(platform) {
  const {t} = getI18n();
  const isWanted = await confirm({
    title: t('drawing.photosDeniedTitle'),
    body: t('store.photosDenied'),
    action: t('drawing.openSettings'),
  });
  if (isWanted) await platform.openSettings();
}

/**
 * `pickPhoto()` lets the user choose a photo and copies it into the document's
 * folder. It gives the image's record, or null once it has said what went wrong.
 */
export function usePhotoPicker(documentId) {
  const platform = usePlatform();
  const store = useStore();
  const {run, busy, cancel} = useWork();

  const pickPhoto = useCallback(async () => {
    try {
      const file = await platform.pickImage();
      const copy = async (controls) =>
        store.addPhoto(documentId, await file.readBytes(), controls);
      return (file && (await run(copy))) ?? null;
    } catch (error) {
      if (error.code === 'store.photosDenied')
        offerSettings(platform).catch(toastError);
      else toastError(error);
      return null;
    }
  }, [documentId, platform, run, store]);

  return {pickPhoto, isPicking: busy, cancel};
}
