import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import Button from '../Button';
import ErrorText from '../ErrorText';
import Footer from '../Footer';
import Screen from '../Screen';
import { useScrollProps } from '../useScrollProps';
import { useLeaveGuard } from './useLeaveGuard';

/** A full-screen form from `useAppForm`, with its submit button pinned above the keyboard. */
const FormScreen = ({ form, header, submitLabel, submitVariant, children }) => {
  const { t } = useTranslation();
  const [footerHeight, setFooterHeight] = useState(0);
  useLeaveGuard(form);

  const footer = (
    <Footer
      offlineMessage={t('common.offlineForm')}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <ErrorText message={form.errorMessage} scaling="compact" />
      <Button
        label={submitLabel ?? t('common.save')}
        variant={submitVariant}
        busy={form.formState.isSubmitting}
        onPress={form.submitForm}
      />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      {header}
      <KeyboardAwareScrollView {...useScrollProps()} bottomOffset={footerHeight + spacing.xxxl}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
};

export default FormScreen;
