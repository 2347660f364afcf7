import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {entryName, warningFor} from '../../solver';
import {Chip, Formula} from '../../ui';

const CHIP_SIZE = 14;

/** The values that a formula reads from the table, each of which opens to be changed. */
export function VariableChips({entries, onEdit}) {
  return entries.map(([name, latex]) => (
    <Chip
      key={name}
      tone={warningFor(name) ? 'lime' : 'mint'}
      icon={warningFor(name) && TriangleAlert}
      onPress={() => onEdit(name)}>
      <Formula
        latex={`\\textstyle\\mathstrut ${entryName({name, latex})}=${latex}`}
        size={CHIP_SIZE}
      />
    </Chip>
  ));
}
