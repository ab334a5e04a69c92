import { describeNotice } from '@takkyu/core/notifications/wording.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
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
      <ListRow
        leading={<IconDisc icon={icon} size={36} color={isNew ? 'accentText' : 'secondary'} />}
        title={title}
        trailing={target && <Icon name="chevron-right" size={20} color="secondary" />}
      />
      <AppText>{body}</AppText>
      <Row>
        <Column fill>
          <AppText variant="caption" color="secondary">
            {joinParts(notice.teamName, formatInstant(notice.createdAt))}
          </AppText>
        </Column>
        {isNew && <Badge tone="alert" label={t('notifications.new')} />}
      </Row>
    </Card>
  );
};

export default NoticeCard;
