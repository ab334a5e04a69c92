import Avatar from './Avatar';
import ListRow from './ListRow';

/** A ListRow for anything with `displayName` and `photoUrl`. */
const PersonRow = ({ person: { displayName, photoUrl }, ...rowProps }) => (
  <ListRow
    leading={<Avatar name={displayName} photoUrl={photoUrl} />}
    title={displayName}
    {...rowProps}
  />
);

export default PersonRow;
