import { countCodePoints } from '@takkyu/core/common/text.js';
import { MAX_DISPLAY_NAME_LENGTH } from '@takkyu/core/profile/schemas.js';
import { MAX_MEMBERS } from '@takkyu/core/teams/errors.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';

const STATUS_ICONS = {
  new: { name: 'plus-circle', color: 'good' },
  duplicate: { name: 'minus-circle-outline', color: 'secondary' },
  inTeam: { name: 'minus-circle-outline', color: 'secondary' },
  tooLong: { name: 'alert-circle-outline', color: 'bad' },
};

const PreviewRow = memo(({ name, status }) => {
  const { t } = useTranslation();
  const icon = STATUS_ICONS[status];
  return (
    <Row accessible gap="md">
      <Icon {...icon} size={20} />
      <Column fill>
        <AppText color={status === 'new' ? 'text' : 'secondary'} numberOfLines={2}>
          {name}
        </AppText>
        {status !== 'new' && (
          <AppText variant="detail" color={icon.color}>
            {t(`roster.statuses.${status}`, { max: MAX_DISPLAY_NAME_LENGTH })}
          </AppText>
        )}
      </Column>
    </Row>
  );
});

/** `entries` come from `classifyNames`. */
const RosterPreview = ({ entries }) => {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionLabel>{t('roster.add.preview')}</SectionLabel>
      <Card>
        <Column gap="md">
          {entries.slice(0, MAX_MEMBERS).map(({ name, status }, index) => (
            <PreviewRow
              key={index}
              name={name}
              status={countCodePoints(name) > MAX_DISPLAY_NAME_LENGTH ? 'tooLong' : status}
            />
          ))}
        </Column>
      </Card>
      {entries.some(({ status }) => status !== 'new') && (
        <AppText variant="detail" color="secondary">
          {t('roster.add.sameNameHint')}
        </AppText>
      )}
    </Column>
  );
};

export default RosterPreview;
