import { newMatchSchema } from '@takkyu/core/matches/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import Footer from '../../../components/Footer';
import { SUBMIT_CANCELLED, useAppForm } from '../../../components/form/useAppForm';
import { useFormValues } from '../../../components/form/useFormValues';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { useScrollProps } from '../../../components/useScrollProps';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import LineUp from '../components/LineUp';
import DateAndEventInput from './DateAndEventInput';
import EditorHeader from './EditorHeader';
import { changeTeam, listValidGames, toMatchInput } from './formValues';
import GamesInput from './GamesInput';
import PlayersInput from './PlayersInput';
import ScorePad from './ScorePad';
import { useEditorScroll } from './useEditorScroll';
import { useResultConfirmation } from './useResultConfirmation';
import { useScoreEntry } from './useScoreEntry';

/** `onSubmit` receives the valid match together with its display fields. */
const MatchForm = ({ isNew, defaultValues, onSubmit, onSuccess }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [footerHeight, setFooterHeight] = useState(0);
  const confirmResult = useResultConfirmation(defaultValues.leagueId);
  const form = useAppForm({
    schema: newMatchSchema,
    defaultValues,
    toInput: toMatchInput,
    onSubmit: async ({ games }) =>
      (await confirmResult(games)) ? onSubmit(toMatchInput(form.getValues())) : SUBMIT_CANCELLED,
    onSuccess,
  });
  useLeaveGuard(form);
  const [values, changeValues] = useFormValues(form);
  const entry = useScoreEntry(values.games, (games) => changeValues({ games }));
  const { scrollViewProps, gamesProps, revealFirstError } = useEditorScroll({
    form,
    rows: values.games,
    isTyping: entry.isTyping,
  });

  const saveMatch = async () => {
    await form.submitForm();
    revealFirstError();
  };

  const footer = (
    <Footer
      offlineMessage={isNew ? t('matches.offline') : t('common.offlineForm')}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <ErrorText message={form.errorMessage} scaling="compact" />
      {!entry.isTyping && <ScorePad entry={entry} />}
      <Row>
        {entry.isTyping && (
          <Button
            small
            variant="text"
            icon="dialpad"
            label={t('matches.pad.usePad')}
            onPress={entry.toggleTyping}
          />
        )}
        <Column fill>
          <Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={saveMatch} />
        </Column>
      </Row>
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <EditorHeader
        title={isNew ? t('matches.editor.newTitle') : t('matches.editor.editTitle')}
        values={values}
        onChangeTeam={
          isNew &&
          !values.leagueId &&
          ((teamId) => changeValues(changeTeam(values, teamId, userId)))
        }
      />
      <KeyboardAwareScrollView
        {...useScrollProps()}
        {...scrollViewProps}
        bottomOffset={footerHeight + spacing.xxxl}
      >
        {values.leagueId ? (
          <LineUp sides={values} games={listValidGames(values.games)} />
        ) : (
          <PlayersInput form={form} values={values} onChange={changeValues} />
        )}
        <GamesInput form={form} values={values} entry={entry} {...gamesProps} />
        {!values.leagueId && (
          <DateAndEventInput form={form} values={values} onChange={changeValues} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
};

export default MatchForm;
