import { describeNotice } from '@takkyu/core/notifications/wording.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useOpenTarget } from '../useOpenTarget';

const NoticeCard = ({ notice, isNew }) => {
  const { t, i18n } = useTranslation();
  const { formatInstant, joinParts } = useFormat();
  const openTarget = useOpenTarget();
  const { title, body, icon, target } = describeNotice(notice, i18n.language);

  return (
    <Card accessible highlighted={isNew} onPress={target && (() => openTarget(target))}>
      <Row gap="md">
        <IconDisc icon={icon} color={isNew ? 'accentText' : 'secondary'} />
        <Column fill gap="xs">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail">{body}</AppText>
          <Row wrap>
            {isNew && <Badge tone="accentText" label={t('notifications.new')} />}
            <AppText variant="caption" color="secondary">
              {joinParts(notice.teamName, formatInstant(notice.createdAt))}
            </AppText>
          </Row>
        </Column>
        {target && <Icon name="chevron-right" size={20} color="secondary" />}
      </Row>
    </Card>
  );
};

export default NoticeCard;
