import { useFormat } from '../i18n/useFormat';
import Avatar from './Avatar';
import ListRow from './ListRow';

/** A ListRow for anything with `displayName` and `photoUrl`. */
const PersonRow = ({ person: { displayName, photoUrl }, ...rowProps }) => {
  const name = useFormat().formatName(displayName);
  return (
    <ListRow leading={<Avatar name={name} photoUrl={photoUrl} />} title={name} {...rowProps} />
  );
};

export default PersonRow;
