import {Refusal} from '../work';

const MAX_IMAGE_MEGABYTES = 20;

/** What both platforms' pickers give. `read` gives the file's bytes. */
export const pickedFile = ({name, size, read}) => ({
  name,
  size,
  readBytes: () =>
    read().catch(() => {
      throw new Refusal('store.fileUnreadable', {name});
    }),
});

export function checkImageSize(size) {
  if (size > MAX_IMAGE_MEGABYTES * 2 ** 20) {
    throw new Refusal('store.imageTooLarge', {megabytes: MAX_IMAGE_MEGABYTES});
  }
}
