import {memo, startTransition, useState} from 'react';
import {PHOTO} from '../../plot';
import {useImageUris} from '../../services';
import {ValuePrompt} from '../variables';
import {SWATCHES, usePreviews} from './previews';
import {Remark} from './Remark';
import {SurfaceEditor} from './SurfaceEditor';
import {SurfaceList} from './SurfaceList';
import {SurfaceRow} from './SurfaceRow';

/** The list of surfaces, or the one that is open. Moving the camera doesn't render it. */
export const Panel = memo(
  ({document, edit, title, surfaces, parts, openAt, actions}) => {
    const [undefinedName, setUndefinedName] = useState(null);
    const swatches = usePreviews(SWATCHES);
    const photos = useImageUris(
      document.id,
      surfaces.flatMap(({photo}) => photo?.localUri ?? []),
    );

    const propsOf = (surface) => ({
      surface,
      swatches: {...swatches, [PHOTO]: photos[surface.photo?.localUri]},
      remark: (
        <Remark
          part={parts.find((part) => part.surface === surface)}
          onDefine={setUndefinedName}
        />
      ),
    });

    return (
      <>
        {openAt === null ? (
          <SurfaceList
            title={title}
            count={surfaces.length}
            onAdd={actions.add}>
            {[...surfaces.keys()].map((at) => (
              <SurfaceRow
                key={at}
                {...propsOf(surfaces[at])}
                onPress={() => startTransition(() => actions.open(at))}
              />
            ))}
          </SurfaceList>
        ) : (
          <SurfaceEditor
            {...propsOf(surfaces[openAt])}
            documentId={document.id}
            onChange={(fields) => actions.change(openAt, fields)}
            onRemove={() => actions.remove(openAt, surfaces[openAt])}
            onBack={() => actions.open(null)}
          />
        )}
        {undefinedName && (
          <ValuePrompt
            name={undefinedName}
            document={document}
            edit={edit}
            onDone={() => setUndefinedName(null)}
            onClose={() => setUndefinedName(null)}
          />
        )}
      </>
    );
  },
);
Panel.displayName = 'Panel';
