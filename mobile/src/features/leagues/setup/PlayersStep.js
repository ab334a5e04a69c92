import {
  GROUP_LABELS,
  listGroupCounts,
  MAX_PLAYER_COUNT,
  MIN_PLAYER_COUNT,
} from '@takkyu/core/leagues/groups.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Footer from '../../../components/Footer';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import Screen from '../../../components/Screen';
import PlayerChecklist from './PlayerChecklist';

/** The setup's first step: who plays. */
const PlayersStep = ({ form, header, values: { teamId, eventId, players }, onChange, onNext }) => {
  const { t } = useTranslation();
  useLeaveGuard(form);
  const isCountValid = listGroupCounts(players.length).length > 0;

  const footer = (
    <Footer offlineMessage={t('common.offlineForm')}>
      {!isCountValid && (
        <AppText variant="detail" color="secondary" centered>
          {players.length < MIN_PLAYER_COUNT
            ? t('leagues.setup.tooFew', { min: MIN_PLAYER_COUNT })
            : t('leagues.setup.tooMany', { max: MAX_PLAYER_COUNT * GROUP_LABELS.length })}
        </AppText>
      )}
      <Button label={t('leagues.setup.next')} disabled={!isCountValid} onPress={onNext} />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      {header}
      <PlayerChecklist
        teamId={teamId}
        eventId={eventId}
        players={players}
        onChange={(selectedPlayers) => onChange({ players: selectedPlayers })}
      />
    </Screen>
  );
};

export default PlayersStep;
