import { ALL_DAY_REMINDER_TIME } from '@takkyu/core/notifications/reminders.js';
import { LEAD_MINUTE_OPTIONS, MAIL_DELAY_MINUTES } from '@takkyu/core/notifications/settings.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import { useFeedback } from '../../../components/FeedbackProvider';
import SelectInput from '../../../components/form/SelectInput';
import ToggleRow from '../../../components/ToggleRow';
import { useMe } from '../../profile/queries';
import { useUpdateNotificationSettings } from '../queries';
import { formatLeadTime } from '../settingsLabels';
import ConfirmEmailButton from './ConfirmEmailButton';
import PermissionBanner from './PermissionBanner';

/** Each control saves at once, and reverts if the save fails. */
const SettingsForm = ({ storedSettings }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { email } = useMe().data;
  const { mutateAsync, isPending, variables } = useUpdateNotificationSettings();
  const settings = isPending ? { ...storedSettings, ...variables } : storedSettings;

  const bindSetting = (name) => ({
    value: settings[name],
    onChange: (value) => mutateAsync({ [name]: value }).catch(showError),
  });

  return (
    <>
      {settings.pushEnabled && <PermissionBanner />}
      <Card>
        <ToggleRow
          label={t('notifications.settings.master')}
          hint={t('notifications.settings.masterHint')}
          {...bindSetting('pushEnabled')}
        />
      </Card>
      {settings.pushEnabled && (
        <>
          <Card>
            <SelectInput
              label={t('notifications.settings.leadTime')}
              options={LEAD_MINUTE_OPTIONS.map((value) => ({
                value,
                label: formatLeadTime(t, value),
              }))}
              {...bindSetting('eventLeadMinutes')}
            />
            <AppText variant="detail" color="secondary">
              {t('notifications.settings.leadTimeHint', { time: ALL_DAY_REMINDER_TIME })}
            </AppText>
            <Divider />
            <ToggleRow
              label={t('notifications.settings.unpaid')}
              hint={t('notifications.settings.unpaidHint')}
              {...bindSetting('unpaidReminder')}
            />
          </Card>
          <Card>
            <ToggleRow
              label={t('notifications.email.label')}
              hint={t('notifications.email.hint', { minutes: MAIL_DELAY_MINUTES })}
              {...bindSetting('emailEnabled')}
            />
            {settings.emailEnabled && (
              <>
                <AppText variant="detail" color={settings.emailConfirmed ? 'good' : 'accentText'}>
                  {settings.emailConfirmed
                    ? t('notifications.email.confirmed', { email })
                    : t('notifications.email.unconfirmed', { email })}
                </AppText>
                {!settings.emailConfirmed && <ConfirmEmailButton />}
              </>
            )}
          </Card>
        </>
      )}
    </>
  );
};

export default SettingsForm;
