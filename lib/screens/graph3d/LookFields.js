import {PHOTO} from '../../plot';
import {ColorPicker} from '../../ui';
import {TexturePicker} from './TexturePicker';
import {usePhotoTexture} from './use-photo-texture';

export function LookFields({documentId, surface, swatches, onChange}) {
  const {pickTexture, isPicking} = usePhotoTexture(documentId);

  const choose = async (textureId) => {
    // A photo that was taken off goes back on; one that is on gives way to another.
    const wantsPhoto =
      textureId === PHOTO && (!surface.photo || surface.textureId === PHOTO);
    if (!wantsPhoto) onChange({textureId});
    else if (!isPicking) {
      const photo = await pickTexture();
      if (photo) onChange({textureId, photo});
    }
  };

  return (
    <>
      <TexturePicker
        surface={surface}
        uris={swatches}
        isPicking={isPicking}
        onChoose={choose}
      />
      {!surface.textureId && (
        <ColorPicker
          value={surface.color}
          onCommit={(color) => onChange({color})}
        />
      )}
    </>
  );
}
