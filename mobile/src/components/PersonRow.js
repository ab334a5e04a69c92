import { useFormat } from '../i18n/useFormat';
import { useTheme } from '../theme/theme';
import Avatar from './Avatar';
import ListRow from './ListRow';

/** A ListRow for anything with `displayName` and `photoUrl`. Large text omits the avatar. */
const PersonRow = ({ person: { displayName, photoUrl }, ...rowProps }) => {
  const name = useFormat().formatName(displayName);
  const { hasLargeText } = useTheme();
  return (
    <ListRow
      leading={!hasLargeText && <Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      {...rowProps}
    />
  );
};

export default PersonRow;
