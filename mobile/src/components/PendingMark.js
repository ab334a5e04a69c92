import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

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
