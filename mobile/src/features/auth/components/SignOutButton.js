import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useSignOut } from '../useSignOut';

/** For a signed-in screen from which the Me tab cannot be reached. */
const SignOutButton = () => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return <Button small variant="text" label={t('auth.signOut.label')} onPress={signOut} />;
};

export default SignOutButton;
