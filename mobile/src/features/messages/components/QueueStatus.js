import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';

/** `status` is an outbox item's: "pending" or "failed". */
const QueueStatus = ({ status }) => {
  const { t } = useTranslation();
  const isFailed = status === 'failed';
  const color = isFailed ? 'bad' : 'secondary';
  return (
    <Row gap="xs">
      <Icon name={isFailed ? 'alert-circle' : 'clock-outline'} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {t(`messages.statuses.${status}`)}
      </AppText>
    </Row>
  );
};

export default QueueStatus;
