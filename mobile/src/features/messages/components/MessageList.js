import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { useOlderMessages } from '../queries';
import MessageBubble from './MessageBubble';

// A new message scrolls into view only if the user is not reading older ones.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const ChatScrollView = (props) => (
  <KeyboardChatScrollView {...props} inverted offset={useSafeAreaInsets().bottom} />
);

const renderScrollView = (props) => <ChatScrollView {...props} />;

const MessageList = ({ listRef, playerId, thread, rows, canWrite }) => {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { loadOlderPage, isPending, error } = useOlderMessages(playerId, thread);

  const olderPageLoader = (
    <Column centered>
      <ErrorText message={error && formatError(error)} />
      <Button
        small
        variant="text"
        label={t('messages.loadOlder')}
        busy={isPending}
        onPress={loadOlderPage}
      />
    </Column>
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={({ item }) => <MessageBubble {...item} canEdit={canWrite} />}
      renderScrollComponent={renderScrollView}
      initialNumToRender={15}
      // Showing the error resizes the content, which fires onEndReached again.
      onEndReached={error ? undefined : loadOlderPage}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // Android cannot select text in a clipped subview.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      ListFooterComponent={thread.hasOlder ? olderPageLoader : null}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

export default MessageList;
