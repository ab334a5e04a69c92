import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { radii, spacing } from '../../../theme/tokens';
import ConversationRow from '../components/ConversationRow';
import { useConversations } from '../queries';
import { useConversationRows } from '../useConversationRows';

const SKELETON_HEIGHTS = [72, 72, 72];

const MessagesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const conversationsQuery = useConversations();
  const rows = useConversationRows(conversationsQuery.data);
  const openNewMessage = () => navigation.navigate('NewMessage');

  return (
    <Screen offlineMessage={t('messages.offline')}>
      <Header root title={t('messages.title')}>
        <Button
          small
          icon="plus"
          label={t('messages.new')}
          onPress={openNewMessage}
          style={styles.newButton}
        />
      </Header>
      <QueryList
        query={conversationsQuery}
        items={rows}
        skeletonHeights={SKELETON_HEIGHTS}
        keyExtractor={({ player }) => player.id}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            onPress={() => navigation.navigate('Conversation', { userId: item.player.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="message-text-outline"
            title={t('messages.empty.title')}
            message={t('messages.empty.message')}
          >
            <Button icon="plus" label={t('messages.picker.title')} onPress={openNewMessage} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  newButton: { marginRight: spacing.xs, paddingHorizontal: spacing.lg, borderRadius: radii.full },
});

export default MessagesScreen;
