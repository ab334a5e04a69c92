import { splitName } from '../splitName';
import PhraseRow from './PhraseRow';

/** A `name` in a narrow column: at most two lines, wrapped after its first word. */
const NarrowName = ({ name, centered }) => {
  const [firstWord, remainder] = splitName(name);
  return (
    <PhraseRow
      phrases={[firstWord, remainder]}
      variant="label"
      scaling="compact"
      centered={centered}
      numberOfLines={remainder ? 1 : 2}
    />
  );
};

export default NarrowName;
