import { isBlank } from '@takkyu/core/common/text.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { newMessageSchema } from '@takkyu/core/messages/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ErrorText from '../../../components/ErrorText';
import UncontrolledTextInput from '../../../components/form/UncontrolledTextInput';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { createStylesHook } from '../../../theme/theme';
import { fontSizes, sizes, spacing } from '../../../theme/tokens';
import { createId } from '../../../utils/ids';
import { selectDraft } from '../messagesSlice';
import { useDraft } from '../useDraft';

// Four lines. More would hide the messages on a small phone with the keyboard open.
const MAX_INPUT_HEIGHT = 112;

const Composer = ({ playerId, recipientName, onQueued }) => {
  const { t } = useTranslation();
  const { formatError, formatFieldError } = useFormat();
  const styles = useStyles();
  const { outbox } = useAccount();
  const draft = useDraft(playerId);
  const draftText = useSelector((state) => selectDraft(state, playerId));
  const [errorMessage, setErrorMessage] = useState(null);
  const isEmpty = isBlank(draftText);

  const changeText = (text) => {
    setErrorMessage(null);
    draft.setText(text);
  };

  const sendDraft = async () => {
    const text = draft.getText();
    if (isBlank(text)) return;
    let message;
    try {
      message = validateInput(newMessageSchema, { id: createId(), to: playerId, text });
    } catch (error) {
      setErrorMessage(formatFieldError(error.fields.text));
      return;
    }
    changeText('');
    await outbox.enqueueItem('message', { ...message, recipientName }).then(onQueued, (error) => {
      draft.restoreText(text);
      setErrorMessage(formatError(error));
    });
  };

  return (
    <>
      <ErrorText message={errorMessage} scaling="compact" />
      <Row style={styles.row}>
        <UncontrolledTextInput
          multiline
          aria-label={t('messages.message')}
          placeholder={t('messages.message')}
          value={draftText}
          onChange={changeText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label={t('messages.send')}
          size={sizes.touchTarget}
          color={isEmpty ? 'secondary' : 'onAccent'}
          background={isEmpty ? 'raised' : 'accent'}
          disabled={isEmpty}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
};

const useStyles = createStylesHook(({ colors, fonts }) => ({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: fontSizes.md,
  },
}));

export default Composer;
