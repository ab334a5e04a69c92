import { newLeaguesSchema } from '@takkyu/core/leagues/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormValues } from '../../../components/form/useFormValues';
import Header from '../../../components/Header';
import { useRankings } from '../../matches/queries';
import { useCreateLeagues } from '../queries';
import PlayersStep from './PlayersStep';
import SettingsStep from './SettingsStep';
import { toLeaguesInput } from './setupValues';

const RATING_FILTER = { order: 'rating' };

/** Two steps: who plays, then the name, the split and the length of a match. */
const LeagueSetupForm = ({ defaultValues, onSuccess }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState('players');
  const ratingsQuery = useRankings(defaultValues.teamId, RATING_FILTER);
  const { mutateAsync } = useCreateLeagues();
  const form = useAppForm({
    schema: newLeaguesSchema,
    defaultValues,
    toInput: (formValues) => toLeaguesInput(formValues, ratingsQuery.data.items),
    onSubmit: mutateAsync,
    onSuccess,
  });
  const [values, onChange] = useFormValues(form);
  const subtitle = t('leagues.setup.playerCount', { count: values.players.length });
  const header = <Header title={t('leagues.new')} subtitle={subtitle} />;
  const stepProps = { form, header, values, onChange };

  return step === 'players' ? (
    <PlayersStep {...stepProps} onNext={() => setStep('settings')} />
  ) : (
    <SettingsStep {...stepProps} ratingsQuery={ratingsQuery} onBack={() => setStep('players')} />
  );
};

export default LeagueSetupForm;
