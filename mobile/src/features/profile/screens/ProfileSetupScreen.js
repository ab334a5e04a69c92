import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import SignOutButton from '../../auth/components/SignOutButton';
import ProfileForm from '../components/ProfileForm';

/** Shown until the profile has a display name. Saving one replaces it with the tabs. */
const ProfileSetupScreen = () => {
  const { t } = useTranslation();
  return (
    <ProfileForm
      header={
        <Header root largeTitle={false} title={t('profile.setup.title')}>
          <SignOutButton />
        </Header>
      }
      intro={<AppText color="secondary">{t('profile.setup.prompt')}</AppText>}
      submitLabel={t('profile.setup.submit')}
    />
  );
};

export default ProfileSetupScreen;
