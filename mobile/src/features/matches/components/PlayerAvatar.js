import Avatar from '../../../components/Avatar';
import { useMatchLabels } from '../useMatchLabels';

const PlayerAvatar = ({ player, size }) => {
  const { formatName } = useMatchLabels();
  return <Avatar name={formatName(player.displayName)} photoUrl={player.photoUrl} size={size} />;
};

export default PlayerAvatar;
