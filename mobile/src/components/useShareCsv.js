import { useTranslation } from 'react-i18next';
import { useDevice } from '../services/context';
import { useApiMutation } from '../services/useApiMutation';
import { useFeedback } from './FeedbackProvider';

// Decoding a response may drop the byte-order mark that Japanese Excel needs.
const restoreByteOrderMark = (text) => text.replace(/^\uFEFF?/, '\uFEFF');

/** `shareCsv(fileName)` downloads the text from `fetchCsv(api, language)` and opens the share sheet. */
export const useShareCsv = (fetchCsv) => {
  const { i18n } = useTranslation();
  const device = useDevice();
  const { showError } = useFeedback();
  const { mutate, isPending } = useApiMutation(async (api, fileName) => {
    const text = restoreByteOrderMark(await fetchCsv(api, i18n.language));
    await device.shareFile({ fileName, mimeType: 'text/csv', text });
  });
  return { shareCsv: (fileName) => mutate(fileName, { onError: showError }), isPending };
};
