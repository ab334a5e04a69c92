import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useAccount } from '../../../services/context';
import { useNewId } from '../../../utils/ids';
import { useToday } from '../../../utils/useClock';
import { getNewMatchValues, toFormValues } from '../editor/formValues';
import MatchForm from '../editor/MatchForm';
import { useOwnPlayer } from '../editor/usePlayerOptions';
import { findListedMatch } from '../matchCache';
import { teamSelected } from '../matchesSlice';
import { useMatch } from '../queries';
import { useMatchActions } from '../useMatchActions';

const NewMatchEditor = ({ navigation, preset, draft }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const { outbox } = useAccount();
  const { showToast } = useFeedback();
  const id = useNewId();
  const today = useToday();
  const ownPlayer = useOwnPlayer();

  const enqueueMatch = (match) =>
    outbox.enqueueItem('match', {
      ...match,
      isEdited: Boolean(draft),
      updatedAt: findListedMatch(queryClient, match.id)?.updatedAt,
    });

  const closeEditor = (_result, { teamId }) => {
    dispatch(teamSelected(teamId));
    // Event detail lists no matches, so nothing else there confirms the save.
    if (preset?.eventId && !preset.leagueId) showToast(t('matches.editor.saved'));
    navigation.goBack();
  };

  return (
    <MatchForm
      isNew
      defaultValues={
        draft ? toFormValues(draft) : getNewMatchValues({ id, ownPlayer, today, preset })
      }
      onSubmit={enqueueMatch}
      onSuccess={closeEditor}
    />
  );
};

const ExistingMatchEditor = ({ navigation, matchId }) => {
  const { t } = useTranslation();
  const query = useMatch(matchId);
  // The first loaded copy is kept: a refetch must neither hide a conflict nor unmount the form.
  const [match, setMatch] = useState(query.data);
  if (!match && query.data) setMatch(query.data);
  const { saveChanges } = useMatchActions(match);

  if (!match) {
    return (
      <Screen>
        <Header title={t('matches.editor.editTitle')} />
        <ScrollBody>
          <QueryState query={query}>{() => null}</QueryState>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <MatchForm
      defaultValues={toFormValues(match)}
      onSubmit={saveChanges}
      onSuccess={() => navigation.goBack()}
    />
  );
};

/** Takes one of `matchId`, an unsaved match as `draft`, or a `preset` for `getNewMatchValues`. */
const MatchEditorScreen = ({ navigation, route: { params } }) =>
  params.matchId ? (
    <ExistingMatchEditor navigation={navigation} matchId={params.matchId} />
  ) : (
    <NewMatchEditor navigation={navigation} preset={params.preset} draft={params.draft} />
  );

export default MatchEditorScreen;
