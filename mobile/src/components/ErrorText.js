import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** Renders nothing without a `message`. */
const ErrorText = ({ message, scaling }) => {
  useEffect(() => {
    // VoiceOver and TalkBack do not announce the alert role on their own.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row role="alert" accessible gap="xs">
      <Icon name="alert-circle-outline" size={16} color="bad" />
      <AppText variant="detail" color="bad" scaling={scaling}>
        {message}
      </AppText>
    </Row>
  );
};

export default ErrorText;
