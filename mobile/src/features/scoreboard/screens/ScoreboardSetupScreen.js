import { scoreboardSetupSchema } from '@takkyu/core/scoreboard/schemas.js';
import { DEFAULT_BEST_OF } from '@takkyu/core/scoreboard/score.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormValues } from '../../../components/form/useFormValues';
import { useNewId } from '../../../utils/ids';
import { useToday } from '../../../utils/useClock';
import DateAndEventInput from '../../matches/editor/DateAndEventInput';
import EditorHeader from '../../matches/editor/EditorHeader';
import { getNewMatchValues, toMatchInput } from '../../matches/editor/formValues';
import PlayersInput from '../../matches/editor/PlayersInput';
import { useOwnPlayer } from '../../matches/editor/usePlayerOptions';
import BestOfInput from '../components/BestOfInput';
import { useScoring } from '../useScoring';

/** Chooses the players and the length of a match in `route.params.teamId`, or a personal one. */
const ScoreboardSetupScreen = ({ navigation, route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const { startMatch } = useScoring();
  const id = useNewId();
  const today = useToday();
  const ownPlayer = useOwnPlayer();
  const form = useAppForm({
    schema: scoreboardSetupSchema,
    defaultValues: getNewMatchValues({
      id,
      ownPlayer,
      today,
      preset: { teamId, bestOf: DEFAULT_BEST_OF },
    }),
    toInput: toMatchInput,
    onSubmit: () => {
      const { bestOf, ...match } = toMatchInput(form.getValues());
      return startMatch(match, bestOf);
    },
    onSuccess: () => navigation.replace('Scoreboard'),
  });
  const [values, changeValues] = useFormValues(form);

  return (
    <FormScreen
      form={form}
      header={<EditorHeader title={t('scoreboard.title')} values={values} />}
      submitLabel={t('scoreboard.start')}
    >
      <PlayersInput form={form} values={values} onChange={changeValues} />
      <Field form={form} name="bestOf" as={BestOfInput} />
      <DateAndEventInput form={form} values={values} onChange={changeValues} />
    </FormScreen>
  );
};

export default ScoreboardSetupScreen;
