import Avatar from '../../../components/Avatar';
import { useFormat } from '../../../i18n/useFormat';

const PlayerAvatar = ({ player, size }) => {
  const { formatName } = useFormat();
  return <Avatar name={formatName(player.displayName)} photoUrl={player.photoUrl} size={size} />;
};

export default PlayerAvatar;
