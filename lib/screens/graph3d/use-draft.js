import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIRST_SCENE, MOST_SURFACES, copySample, nextSurface} from '../../plot';
import {toast} from '../../ui';

// `origin` is the scene as it was opened or loaded.
const draftOf = (scene) => ({scene, origin: scene, openAt: null});

function actionsOf(setDraft, t) {
  const revise = (fieldsOf) =>
    setDraft((draft) => ({
      ...draft,
      scene: {...draft.scene, ...fieldsOf(draft.scene, draft.origin)},
    }));
  const reviseSurfaces = (change) =>
    revise(({surfaces}) => ({surfaces: change(surfaces)}));
  const open = (openAt) => setDraft((draft) => ({...draft, openAt}));

  function restore(at, surface) {
    open(null);
    reviseSurfaces((all) =>
      all.length < MOST_SURFACES ? all.toSpliced(at, 0, surface) : all,
    );
  }

  return {
    open,
    moveCamera: (move) => revise(({camera}) => ({camera: move(camera)})),
    resetCamera: () => revise((scene, {camera}) => ({camera})),
    toggleAxes: () => revise(({showAxes}) => ({showAxes: !showAxes})),
    load: (id) =>
      setDraft(draftOf({...copySample(id), title: t(`graph3d.sample.${id}`)})),
    change: (at, fields) =>
      reviseSurfaces((all) =>
        all.map((surface, place) =>
          place === at ? {...surface, ...fields} : surface,
        ),
      ),
    add(kind) {
      reviseSurfaces((all) => [...all, nextSurface(kind, all)]);
      setDraft((draft) => ({
        ...draft,
        openAt: draft.scene.surfaces.length - 1,
      }));
    },
    remove(at, surface) {
      open(null);
      reviseSurfaces((all) => all.toSpliced(at, 1));
      toast(t('graph3d.removed'), {
        action: {label: t('common.undo'), onPress: () => restore(at, surface)},
      });
    },
  };
}

/** The scene being edited, the surface that is open, and stable `actions` on them. */
export function useDraft(start) {
  const {t} = useTranslation();
  const [first] = useState({...FIRST_SCENE, ...start});
  const [draft, setDraft] = useState(draftOf(first));
  const actions = useMemo(() => actionsOf(setDraft, t), [t]);
  return {...draft, isChanged: draft.scene !== first, actions};
}
