import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { FormatContext } from '../i18n/useFormat';
import TestThemeProvider from '../../../test/screens/TestThemeProvider';
import FeedbackProvider, { useFeedback } from './FeedbackProvider';

const Providers = ({ children }) => (
  <FormatContext value={{ formatError: String }}>
    <TestThemeProvider>
      <PaperProvider>
        <FeedbackProvider>{children}</FeedbackProvider>
      </PaperProvider>
    </TestThemeProvider>
  </FormatContext>
);

test('announces a toast to VoiceOver', () => {
  const { result } = renderHook(useFeedback, { wrapper: Providers });

  act(() => result.current.showToast('Payment saved'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Payment saved');
});
