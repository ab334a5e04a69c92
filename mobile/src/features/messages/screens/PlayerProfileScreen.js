import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Footer from '../../../components/Footer';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useAccount } from '../../../services/context';
import { canMessagePlayer } from '../canMessagePlayer';
import PlayerDetails from '../components/PlayerDetails';
import SafetyRows from '../components/SafetyRows';
import UnreachableFooter from '../components/UnreachableFooter';
import { usePlayer } from '../playerQueries';

const PlayerProfileScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { userId: playerId, isFromConversation } = route.params;
  const playerQuery = usePlayer(playerId);
  const { data: player, error } = playerQuery;
  const isSelf = useAccount().userId === playerId;
  const isOtherPlayer = player && !isSelf && error?.code !== 'notFound';

  const openConversation = () => {
    if (isFromConversation) navigation.goBack();
    else navigation.navigate('Conversation', { userId: playerId });
  };

  const footer = canMessagePlayer(player, error) ? (
    <Footer>
      <Button icon="message-text" label={t('messages.sendTo')} onPress={openConversation} />
    </Footer>
  ) : (
    <UnreachableFooter player={player} />
  );

  return (
    <Screen footer={isOtherPlayer && footer}>
      <Header title={t('profile.title')} />
      <ScrollBody onRefresh={playerQuery.refetch}>
        <QueryState query={playerQuery}>{() => <PlayerDetails player={player} />}</QueryState>
        {isSelf && (
          <Button
            variant="secondary"
            icon="pencil"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        )}
        {isOtherPlayer && (
          <Column>
            <SafetyRows player={player} />
          </Column>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default PlayerProfileScreen;
