import { MIN_PASSWORD_LENGTH } from '@takkyu/core/auth/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextBox from '../../../components/form/TextBox';
import IconButton from '../../../components/IconButton';

const PasswordInput = ({ isNew, ...props }) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextBox
      secureTextEntry={!isVisible}
      // Without this, iOS offers the kana keyboard while the password is visible.
      keyboardType="ascii-capable"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew && t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
          color="secondary"
          background="transparent"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
};

export default PasswordInput;
