import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Footer from '../../../components/Footer';
import UnblockButton from './UnblockButton';

/** Says why `player` cannot be messaged. `player` is undefined if it was not found. */
const UnreachableFooter = ({ player }) => {
  const { t } = useTranslation();
  return (
    <Footer>
      <AppText variant="detail" color="secondary" centered>
        {player?.blocked ? t('messages.block.notice') : t('messages.unavailable')}
      </AppText>
      {player?.blocked && <UnblockButton player={player} />}
    </Footer>
  );
};

export default UnreachableFooter;
