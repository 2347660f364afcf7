import {useTranslation} from 'react-i18next';
import {Message, Notice} from '../../ui';

/** Why a surface isn't drawn as it was asked for, if it isn't. */
export function Remark({part, onDefine}) {
  const {t} = useTranslation();
  if (!part) return null;
  const {surface, mesh, problem} = part;
  if (problem) {
    const action = problem.code === 'maths.needsVariable' && {
      label: t('common.giveValue'),
      onPress: () => onDefine(problem.values.name),
    };
    return (
      <Notice tone="error" action={action}>
        <Message message={problem} />
      </Notice>
    );
  }
  const {resolution} = mesh;
  if (resolution === surface.resolution) return null;
  return <Notice tone="warning" text={t('graph3d.lowered', {resolution})} />;
}
