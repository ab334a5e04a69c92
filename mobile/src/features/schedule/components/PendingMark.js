import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';

const PendingMark = ({ style }) => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={style}>
      <Icon name="clock-outline" size={14} color="accentText" />
      <AppText variant="caption" color="accentText" scaling="compact">
        {t('common.pending')}
      </AppText>
    </Row>
  );
};

export default PendingMark;
