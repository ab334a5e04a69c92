import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

const TONES = { admin: 'accentText', treasurer: 'info' };

/** Renders nothing for a plain member. */
const RoleBadge = ({ role }) => {
  const { t } = useTranslation();
  return TONES[role] ? <Badge label={t(`teams.roles.${role}`)} tone={TONES[role]} /> : null;
};

export default RoleBadge;
