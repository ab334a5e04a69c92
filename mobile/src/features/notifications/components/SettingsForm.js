import { ALL_DAY_REMINDER_TIME } from '@takkyu/core/notifications/reminders.js';
import { LEAD_MINUTE_OPTIONS, MAIL_DELAY_MINUTES } from '@takkyu/core/notifications/settings.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import { useFeedback } from '../../../components/FeedbackProvider';
import SelectInput from '../../../components/form/SelectInput';
import ToggleRow from '../../../components/ToggleRow';
import { useMe } from '../../profile/queries';
import { useUpdateNotificationSettings } from '../queries';
import { formatLeadTime } from '../settingsLabels';
import { useEmailConfirmation } from '../useEmailConfirmation';
import PermissionBanner from './PermissionBanner';

/** The `value` and `onChange` of a control that saves at once, and reverts if the save fails. */
const useSettingControl = (settings, name) => {
  const { showError } = useFeedback();
  const { mutateAsync, isPending, variables } = useUpdateNotificationSettings();
  return {
    value: isPending ? variables[name] : settings[name],
    onChange: (value) => mutateAsync({ [name]: value }).catch(showError),
  };
};

const EmailStatus = ({ isConfirmed }) => {
  const { t } = useTranslation();
  const { email } = useMe().data;
  const { startConfirmation, isPending } = useEmailConfirmation();

  if (isConfirmed) {
    return (
      <AppText variant="detail" color="good">
        {t('notifications.email.confirmed', { email })}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="detail" color="accentText">
        {t('notifications.email.unconfirmed', { email })}
      </AppText>
      <Button
        variant="secondary"
        label={t('notifications.email.sendCode')}
        busy={isPending}
        onPress={startConfirmation}
      />
    </>
  );
};

const SettingsForm = ({ settings }) => {
  const { t } = useTranslation();
  const pushControl = useSettingControl(settings, 'pushEnabled');
  const leadTimeControl = useSettingControl(settings, 'eventLeadMinutes');
  const unpaidControl = useSettingControl(settings, 'unpaidReminder');
  const emailControl = useSettingControl(settings, 'emailEnabled');

  return (
    <>
      {pushControl.value && <PermissionBanner />}
      <Card>
        <ToggleRow
          label={t('notifications.settings.master')}
          hint={t('notifications.settings.masterHint')}
          {...pushControl}
        />
      </Card>
      {pushControl.value && (
        <>
          <Card>
            <SelectInput
              label={t('notifications.settings.leadTime')}
              options={LEAD_MINUTE_OPTIONS.map((value) => ({
                value,
                label: formatLeadTime(t, value),
              }))}
              {...leadTimeControl}
            />
            <AppText variant="detail" color="secondary">
              {t('notifications.settings.leadTimeHint', { time: ALL_DAY_REMINDER_TIME })}
            </AppText>
            <Divider />
            <ToggleRow
              label={t('notifications.settings.unpaid')}
              hint={t('notifications.settings.unpaidHint')}
              {...unpaidControl}
            />
          </Card>
          <Card>
            <ToggleRow
              label={t('notifications.email.label')}
              hint={t('notifications.email.hint', { minutes: MAIL_DELAY_MINUTES })}
              {...emailControl}
            />
            {emailControl.value && <EmailStatus isConfirmed={settings.emailConfirmed} />}
          </Card>
        </>
      )}
    </>
  );
};

export default SettingsForm;
