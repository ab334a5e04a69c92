import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EqualColumns from '../../../components/EqualColumns';
import ErrorText from '../../../components/ErrorText';
import { useFormat } from '../../../i18n/useFormat';
import { useMatchActions } from '../useMatchActions';
import MatchScore from './MatchScore';

const QueuedMatchActions = ({ match }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatError, formatFieldError } = useFormat();
  const { discardQueuedMatch, discardRefusedEdit } = useMatchActions(match);
  const { error, payload } = match.outboxItem;
  const [fieldError] = Object.values(error?.fields ?? {});
  const isStaleEdit = error?.code === 'staleEdit';
  // The league would refuse the match again, so it can only be kept outside the league.
  const isRefusedByLeague = Boolean(error && payload.leagueId) && !isStaleEdit;
  const editLabel = isStaleEdit ? t('matches.staleEdit.review') : t('common.edit');
  const draft = isRefusedByLeague ? { ...payload, leagueId: null } : payload;
  return (
    <>
      {error && (
        <ErrorText message={fieldError ? formatFieldError(fieldError) : formatError(error)} />
      )}
      <EqualColumns>
        <Button
          small
          variant="secondary"
          icon={isRefusedByLeague || isStaleEdit ? undefined : 'pencil'}
          label={isRefusedByLeague ? t('matches.keepOutsideLeague') : editLabel}
          onPress={() => navigation.navigate('MatchEditor', { draft })}
        />
        <Button
          small
          variant="dangerText"
          label={isStaleEdit ? t('common.discard.confirm') : t('common.delete')}
          onPress={isStaleEdit ? discardRefusedEdit : discardQueuedMatch}
        />
      </EqualColumns>
    </>
  );
};

/** A stored match, which opens its detail, or a queued one with its `outboxItem`. */
const MatchCard = ({ match }) => {
  const navigation = useNavigation();
  const openDetail = () => navigation.navigate('MatchDetail', { matchId: match.id });
  return (
    <Card onPress={match.outboxItem ? undefined : openDetail}>
      <MatchScore match={match} />
      {match.outboxItem && <QueuedMatchActions match={match} />}
    </Card>
  );
};

export default memo(MatchCard);
