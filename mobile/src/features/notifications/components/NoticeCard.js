import { describeNotice } from '@takkyu/core/notifications/wording.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Chevron from '../../../components/Chevron';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useOpenTarget } from '../useOpenTarget';

const NoticeCard = ({ notice, isNew }) => {
  const { t, i18n } = useTranslation();
  const { formatInstant } = useFormat();
  const openTarget = useOpenTarget();
  const { title, body, icon, target } = describeNotice(notice, i18n.language);

  return (
    <Card accessible highlighted={isNew} onPress={target && (() => openTarget(target))}>
      <Row>
        <Icon name={icon} size={22} color={isNew ? 'accentText' : 'secondary'} />
        <Column fill>
          <AppText variant="caption" color="secondary" scaling="compact">
            {formatInstant(notice.createdAt)}
          </AppText>
        </Column>
        {isNew && <Badge tone="alert" label={t('notifications.new')} />}
        {target && <Chevron />}
      </Row>
      <Column gap="xs">
        <AppText variant="strong">{title}</AppText>
        <AppText>{body}</AppText>
        <AppText variant="detail" color="secondary">
          {notice.teamName}
        </AppText>
      </Column>
    </Card>
  );
};

export default NoticeCard;
