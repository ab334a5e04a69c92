import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

const TONES = {
  unpaid: 'alert',
  collecting: 'secondary',
  waived: 'secondary',
  cancelled: 'secondary',
  paid: 'good',
  settled: 'good',
};

/** `kind` comes from `getFeeBadge` or `getExpenseBadge`. Renders nothing if it is null. */
const FeeBadge = ({ kind }) => {
  const { t } = useTranslation();
  return kind ? <Badge label={t(`fees.statuses.${kind}`)} tone={TONES[kind]} /> : null;
};

export default FeeBadge;
