import {startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useComputed, usePlatform, useStore} from '../../services';
import {confirm} from '../../ui';
import {GraphFrame, GraphRoute, usePlacing} from '../graph';
import {Panel} from './Panel';
import {takeSnapshot} from './parts';
import {SamplesSheet} from './SamplesSheet';
import {hasGl} from './stage';
import {useDraft} from './use-draft';
import {useParts} from './use-parts';
import {Viewer} from './Viewer';

const checkGl = () => hasGl;

function SceneEditor({session, start, isNew}) {
  const {t} = useTranslation();
  const {document, edit} = session;
  const sources = {document, store: useStore(), platform: usePlatform()};
  const {scene, origin, openAt, isChanged, actions} = useDraft(start);
  const {surfaces} = scene;
  const meshing = useParts(surfaces, document);
  const {value: canDraw} = useComputed(checkGl);
  const [isChoosing, setIsChoosing] = useState(false);

  const placing = usePlacing({
    kind: 'graph3d',
    session,
    isDirty: isNew ? surfaces.length > 0 : isChanged,
    async makePayload(controls) {
      if (scene.snapshotUri && !isChanged) return scene;
      const snapshot = await takeSnapshot(
        scene,
        meshing.parts,
        sources,
        controls,
      );
      return {...scene, ...snapshot};
    },
  });

  const loadSample = async (id) => {
    const isUntouchedSample =
      surfaces === origin.surfaces && surfaces !== start?.surfaces;
    const mayReplace =
      surfaces.length === 0 ||
      isUntouchedSample ||
      (await confirm({
        title: t('graph3d.replaceTitle'),
        body: t('graph3d.replaceText'),
        action: t('graph3d.replace'),
        destructive: true,
      }));
    if (!mayReplace) return;
    setIsChoosing(false);
    startTransition(() => actions.load(id));
  };

  return (
    <GraphFrame
      title={t('graph.title3d')}
      placing={placing}
      panelKey={openAt}
      canPlace={surfaces.length > 0 && meshing.parts.some(({mesh}) => mesh)}
      plot={
        <Viewer
          scene={scene}
          canDraw={canDraw}
          meshing={meshing}
          isPlacing={placing.work.busy}
          actions={actions}
          onSamples={() => setIsChoosing(true)}
        />
      }>
      <Panel
        document={document}
        edit={edit}
        title={scene.title}
        surfaces={surfaces}
        parts={meshing.parts}
        openAt={openAt}
        actions={actions}
      />
      {isChoosing && (
        <SamplesSheet
          canDraw={canDraw}
          onChoose={loadSample}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </GraphFrame>
  );
}

export function Graph3D() {
  const {t} = useTranslation();
  return <GraphRoute title={t('graph.title3d')} Editor={SceneEditor} />;
}
