import {space} from '../../ui';

export const column = {
  width: '100%',
  maxWidth: 560,
  alignSelf: 'center',
  gap: space.md,
  padding: space.lg,
};
