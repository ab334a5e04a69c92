import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import { useMe } from '../../profile/queries';

const AccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { email } = useMe().data;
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
      </ScrollBody>
    </Screen>
  );
};

export default AccountScreen;
