import {useCallback} from 'react';
import {addInView, createItem, fillFigure} from '../../document';
import {usePhotoPicker} from '../../ui';

/** Brings a picked photo onto the canvas, as a new item or into a figure's place. */
export function useImages({session: {document, edit}, select, viewport}) {
  const {pickPhoto, isPicking, cancel} = usePhotoPicker(document.id);

  async function add() {
    const photo = await pickPhoto();
    if (!photo) return;
    const image = createItem('image', photo);
    edit((current) => addInView(current, image, viewport.clearBox()));
    select([image.id]);
  }

  const fill = useCallback(
    async (figure) => {
      const photo = await pickPhoto();
      if (photo) edit((current) => fillFigure(current, figure.id, photo));
    },
    [edit, pickPhoto],
  );

  return {add, fill, isPicking, cancel};
}
