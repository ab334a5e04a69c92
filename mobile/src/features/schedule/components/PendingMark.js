import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';

/** No taller than a line of text, so the buttons below it do not move when it appears. */
const PendingMark = () => {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="clock-outline" size={14} color="accentText" />
      <AppText variant="caption" color="accentText">
        {t('common.pending')}
      </AppText>
    </Row>
  );
};

export default PendingMark;
