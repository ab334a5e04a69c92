import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import { useSignOut } from '../../auth/session';
import ProfileForm from '../components/ProfileForm';

/** Shown until the profile has a display name. Saving one replaces it with the tabs. */
const ProfileSetupScreen = () => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ProfileForm
      header={
        <Header root largeTitle={false} title={t('profile.setup.title')}>
          <Button small variant="text" label={t('auth.signOut.label')} onPress={signOut} />
        </Header>
      }
      intro={<AppText color="secondary">{t('profile.setup.prompt')}</AppText>}
      submitLabel={t('profile.setup.submit')}
    />
  );
};

export default ProfileSetupScreen;
