import { LANGUAGES } from '@takkyu/core/common/languages.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import Screen from '../../../components/Screen';
import { useScrollProps } from '../../../components/useScrollProps';
import { usePendingRoute } from '../../../services/context';
import { sizes, spacing } from '../../../theme/tokens';
import Brand from '../components/Brand';
import CredentialsForm from '../components/CredentialsForm';
import LegalLinks from '../components/LegalLinks';
import { displayChanged } from '../displaySlice';
import { selectIsSessionExpired } from '../sessionSlice';

// Keeps the error and the submit button visible under the focused field.
const KEYBOARD_OFFSET = 2 * sizes.button + spacing.lg;

const SignInScreen = () => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const isInvited = usePendingRoute()?.name === 'JoinTeam';
  const otherLanguage = LANGUAGES.find((language) => language !== i18n.language);

  return (
    <Screen offlineMessage={t('common.offlineForm')}>
      <KeyboardAwareScrollView {...useScrollProps()} bottomOffset={KEYBOARD_OFFSET}>
        <Column gap="lg" style={styles.content}>
          <Brand />
          {isInvited && (
            <Column>
              <AppText variant="strong" color="accentText" centered>
                {t('auth.invited.title')}
              </AppText>
              <AppText variant="detail" centered>
                {t('auth.invited.message')}
              </AppText>
            </Column>
          )}
          <ErrorText message={isSessionExpired && t('errors.signedOut')} />
          <CredentialsForm isInvited={isInvited} isReturningUser={isSessionExpired} />
          <Column>
            <LegalLinks />
            <Button
              small
              variant="text"
              icon="translate"
              label={t(`auth.languageNames.${otherLanguage}`)}
              onPress={() => dispatch(displayChanged({ language: otherLanguage }))}
            />
          </Column>
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

export default SignInScreen;
