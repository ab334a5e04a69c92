import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import { useBlockActions } from '../useBlockActions';
import Composer from './Composer';

/** `player` is undefined if it is neither loaded nor cached, which does not prevent writing. */
const ConversationFooter = ({ playerId, player, isUnavailable, onQueued }) => {
  const { t } = useTranslation();
  const { unblockPlayer } = useBlockActions();

  if (isUnavailable) {
    return (
      <Footer>
        <AppText variant="detail" color="secondary" centered>
          {t('messages.unavailable')}
        </AppText>
      </Footer>
    );
  }
  if (player?.blocked) {
    return (
      <Footer>
        <AppText variant="detail" color="secondary" centered>
          {t('messages.block.notice')}
        </AppText>
        <Button
          variant="secondary"
          label={t('messages.block.undo')}
          onPress={() => unblockPlayer(player)}
        />
      </Footer>
    );
  }
  return (
    <Footer offlineMessage={t('messages.offline')}>
      <Composer playerId={playerId} recipientName={player?.displayName} onQueued={onQueued} />
    </Footer>
  );
};

export default ConversationFooter;
