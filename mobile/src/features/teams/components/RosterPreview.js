import { validateInput } from '@takkyu/core/common/validation.js';
import { MAX_MEMBERS } from '@takkyu/core/teams/errors.js';
import { memberNameSchema } from '@takkyu/core/teams/schemas.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';

const STATUS_ICONS = {
  new: { name: 'plus-circle', color: 'good' },
  duplicate: { name: 'minus-circle-outline', color: 'secondary' },
  inTeam: { name: 'minus-circle-outline', color: 'secondary' },
};
const ERROR_ICON = { name: 'alert-circle-outline', color: 'bad' };

const findNameError = (displayName) => {
  try {
    validateInput(memberNameSchema, { displayName });
    return null;
  } catch (error) {
    return error.fields.displayName;
  }
};

const PreviewRow = memo(({ name, status }) => {
  const { t } = useTranslation();
  const { formatFieldError } = useFormat();
  const nameError = findNameError(name);
  const isAdded = status === 'new' && !nameError;
  const icon = nameError ? ERROR_ICON : STATUS_ICONS[status];
  return (
    <Row accessible gap="md">
      <Icon {...icon} size={20} />
      <Column fill>
        <AppText color={isAdded ? 'text' : 'secondary'} numberOfLines={2}>
          {name}
        </AppText>
        {!isAdded && (
          <AppText variant="detail" color={icon.color}>
            {nameError ? formatFieldError(nameError) : t(`roster.statuses.${status}`)}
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
            <PreviewRow key={index} name={name} status={status} />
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
