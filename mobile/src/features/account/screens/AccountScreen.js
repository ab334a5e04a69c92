import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import { useMe } from '../../profile/queries';
import { useExportAccount } from '../queries';

const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { email } = useMe().data;
  const { showError } = useFeedback();
  const { mutateAsync: exportAccount, isPending: isExporting } = useExportAccount();
  return (
    <Screen>
      <Header title={t('account.privacy')} />
      <ScrollBody>
        <Card>
          <SectionLabel>{t('account.signedInAs')}</SectionLabel>
          <AppText selectable>{email}</AppText>
        </Card>
        <Column>
          <SettingsRow
            icon="lock-outline"
            title={t('auth.changePassword.title')}
            subtitle={t('auth.changePassword.hint')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SettingsRow
            icon="cancel"
            title={t('messages.blocked.title')}
            subtitle={t('messages.blocked.hint')}
            onPress={() => navigation.navigate('BlockedPlayers')}
          />
        </Column>
        <Column>
          <SectionLabel>{t('account.about')}</SectionLabel>
          <SettingsRow
            icon="file-document-outline"
            title={t('legal.terms.title')}
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
          <SettingsRow
            icon="shield-lock-outline"
            title={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </Column>
        <Column>
          <SectionLabel>{t('account.yourData')}</SectionLabel>
          <SettingsRow
            icon="tray-arrow-down"
            title={t('account.export.title')}
            subtitle={isExporting ? t('account.export.busy') : t('account.export.hint')}
            disabled={isExporting}
            onPress={() => exportAccount().catch(showError)}
          />
          <SettingsRow
            destructive
            icon="account-remove-outline"
            title={t('account.delete.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
};

export default AccountScreen;
