import { useNavigation } from '@react-navigation/native';
import { signInSchema, signUpSchema } from '@takkyu/core/auth/schemas.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signIn, signUp } from '../../../api/auth';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ErrorText from '../../../components/ErrorText';
import Field from '../../../components/form/Field';
import { useAppForm } from '../../../components/form/useAppForm';
import SegmentedControl from '../../../components/SegmentedControl';
import { useApi } from '../../../services/context';
import { radii, spacing } from '../../../theme/tokens';
import { useStartSession } from '../session';
import EmailInput from './EmailInput';
import PasswordInput from './PasswordInput';
import SignUpPrompt from './SignUpPrompt';

const MODES = {
  signIn: { schema: signInSchema, sendRequest: signIn },
  signUp: { schema: signUpSchema, sendRequest: signUp },
};

const CredentialsForm = ({ isInvited, isReturningUser }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const startSession = useStartSession();
  const [selectedMode, setSelectedMode] = useState(null);
  // Not an initial state: the launch URL resolves after the first render.
  const defaultMode = isInvited && !isReturningUser ? 'signUp' : 'signIn';
  const mode = selectedMode ?? defaultMode;
  const { schema, sendRequest } = MODES[mode];

  const form = useAppForm({
    schema,
    defaultValues: { email: '', password: '' },
    toInput: (values) => ({ ...values, language: i18n.language }),
    onSubmit: async (credentials) => startSession(await sendRequest(api, credentials)),
  });

  // Field errors are translated once, when they are set.
  const { clearErrors } = form;
  useEffect(() => {
    clearErrors();
  }, [clearErrors, i18n.language]);

  const changeMode = (nextMode) => {
    form.clearAllErrors();
    setSelectedMode(nextMode);
  };

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('auth.mode')}
        options={Object.keys(MODES).map((value) => ({ value, label: t(`auth.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'signIn' && !isReturningUser && (
        <SignUpPrompt onPress={() => changeMode('signUp')} />
      )}
      <Field
        form={form}
        name="email"
        as={EmailInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Field
        form={form}
        name="password"
        as={PasswordInput}
        label={t('auth.password')}
        isNew={mode === 'signUp'}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        label={t(`auth.submit.${mode}`)}
        busy={form.formState.isSubmitting}
        onPress={form.submitForm}
      />
      {mode === 'signIn' ? (
        <Button
          small
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('RequestReset', { email: form.getValues('email') })}
        />
      ) : (
        <AppText variant="detail" color="secondary" centered>
          {t('auth.consent')}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg, borderRadius: radii.xl },
});

export default CredentialsForm;
