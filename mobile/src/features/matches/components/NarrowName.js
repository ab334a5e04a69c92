import PhraseRow from '../../../components/PhraseRow';
import { splitName } from '../splitName';

/** A `name` in a narrow column, wrapped after its first word. Unless `full`, it has two lines at most. */
const NarrowName = ({ name, full, ...textProps }) => {
  const [firstWord, remainder] = splitName(name);
  const linesPerPhrase = remainder ? 1 : 2;
  return (
    <PhraseRow
      phrases={[firstWord, remainder]}
      variant="label"
      scaling="compact"
      numberOfLines={full ? undefined : linesPerPhrase}
      {...textProps}
    />
  );
};

export default NarrowName;
