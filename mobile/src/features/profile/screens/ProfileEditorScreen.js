import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import ProfileForm from '../components/ProfileForm';

const ProfileEditorScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <ProfileForm
      header={<Header title={t('profile.title')} />}
      onSaved={() => navigation.goBack()}
    />
  );
};

export default ProfileEditorScreen;
