import {
  GROUP_LABELS,
  listGroupCounts,
  MAX_PLAYER_COUNT,
  MIN_PLAYER_COUNT,
} from '@takkyu/core/leagues/groups.js';
import { newLeaguesSchema } from '@takkyu/core/leagues/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorText from '../../../components/ErrorText';
import Footer from '../../../components/Footer';
import Field from '../../../components/form/Field';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormValues } from '../../../components/form/useFormValues';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useRankings } from '../../matches/queries';
import { useCreateLeagues } from '../queries';
import LeagueSettings from './LeagueSettings';
import PlayerChecklist from './PlayerChecklist';
import { toLeaguesInput } from './setupValues';

const RATING_FILTER = { order: 'rating' };

/** Two steps: who plays, then the name, the split and the length of a match. */
const LeagueSetupForm = ({ defaultValues, onSuccess }) => {
  const { teamId, eventId } = defaultValues;
  const { t } = useTranslation();
  const [isChoosingPlayers, setIsChoosingPlayers] = useState(true);
  const ratingsQuery = useRankings(teamId, RATING_FILTER);
  const toInput = (formValues) => toLeaguesInput(formValues, ratingsQuery.data.items);
  const { mutateAsync } = useCreateLeagues();
  const form = useAppForm({
    schema: newLeaguesSchema,
    defaultValues,
    toInput,
    onSubmit: mutateAsync,
    onSuccess,
  });
  useLeaveGuard(form);
  const [values, changeValues] = useFormValues(form);
  const { errors, isSubmitting } = form.formState;
  const count = values.players.length;
  const isCountValid = listGroupCounts(count).length > 0;

  const footerContent = isChoosingPlayers ? (
    <>
      {!isCountValid && (
        <AppText variant="detail" color="secondary" centered>
          {count < MIN_PLAYER_COUNT
            ? t('leagues.setup.tooFew', { min: MIN_PLAYER_COUNT })
            : t('leagues.setup.tooMany', { max: MAX_PLAYER_COUNT * GROUP_LABELS.length })}
        </AppText>
      )}
      <Button
        label={t('leagues.setup.next')}
        disabled={!isCountValid}
        onPress={() => setIsChoosingPlayers(false)}
      />
    </>
  ) : (
    <>
      <ErrorText message={(errors.groups ?? errors.eventId)?.message ?? form.errorMessage} />
      <Button
        label={t('leagues.setup.start')}
        disabled={!ratingsQuery.data}
        busy={isSubmitting}
        onPress={form.submitForm}
      />
      <Button
        small
        variant="text"
        label={t('leagues.setup.changePlayers')}
        onPress={() => setIsChoosingPlayers(true)}
      />
    </>
  );

  return (
    <Screen footer={<Footer offlineMessage={t('common.offlineForm')}>{footerContent}</Footer>}>
      <Header title={t('leagues.new')} subtitle={t('leagues.setup.playerCount', { count })} />
      {isChoosingPlayers ? (
        <PlayerChecklist
          teamId={teamId}
          eventId={eventId}
          players={values.players}
          onChange={(players) => changeValues({ players })}
        />
      ) : (
        <ScrollBody>
          <Field
            form={form}
            name="name"
            label={t('leagues.setup.name')}
            placeholder={t('leagues.setup.nameExample')}
          />
          <QueryState query={ratingsQuery}>
            {() => (
              <LeagueSettings values={values} input={toInput(values)} onChange={changeValues} />
            )}
          </QueryState>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default LeagueSetupForm;
