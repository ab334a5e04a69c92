import { newMatchSchema } from '@takkyu/core/matches/schemas.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import Footer from '../../../components/Footer';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormValues } from '../../../components/form/useFormValues';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import Screen from '../../../components/Screen';
import { useScrollProps } from '../../../components/useScrollProps';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import LineUp from '../components/LineUp';
import EditorHeader from './EditorHeader';
import { changeTeam, listValidGames, toMatchInput } from './formValues';
import GameRow from './GameRow';
import MatchDetailsInput from './MatchDetailsInput';
import ScorePad from './ScorePad';
import { useScoreEntry } from './useScoreEntry';
import WinnerLine from './WinnerLine';

/** `onSubmit` receives the valid match together with its display fields. */
const MatchForm = ({ isNew, defaultValues, onSubmit, onSuccess }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const scrollView = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const form = useAppForm({
    schema: newMatchSchema,
    defaultValues,
    toInput: toMatchInput,
    onSubmit: () => onSubmit(toMatchInput(form.getValues())),
    onSuccess,
  });
  useLeaveGuard(form);
  const [values, changeValues] = useFormValues(form);
  const { errors, isSubmitted, isSubmitting } = form.formState;

  const entry = useScoreEntry(values.games, (games) => changeValues({ games }));

  // The pad is pinned so that its keys never move, and a new row must not appear behind it.
  const shownRowCount = useRef(values.games.length);
  const revealNewRow = () => {
    if (values.games.length > shownRowCount.current && !entry.isTyping)
      scrollView.current.scrollToEnd();
    shownRowCount.current = values.games.length;
  };

  const footer = (
    <Footer
      offlineMessage={isNew ? t('matches.offline') : t('common.offlineForm')}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <ScorePad entry={entry} />
      <ErrorText message={form.errorMessage} />
      <Button label={t('common.save')} busy={isSubmitting} onPress={form.submitForm} />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <EditorHeader
        title={isNew ? t('matches.editor.newTitle') : t('matches.editor.editTitle')}
        teamId={values.teamId}
        onChangeTeam={
          isNew &&
          !values.leagueId &&
          ((teamId) => changeValues(changeTeam(values, teamId, userId)))
        }
      />
      <KeyboardAwareScrollView
        {...useScrollProps()}
        ref={scrollView}
        bottomOffset={footerHeight + spacing.xxxl}
        onContentSizeChange={revealNewRow}
      >
        {values.leagueId ? (
          <LineUp sides={values} games={listValidGames(values.games)} />
        ) : (
          <MatchDetailsInput form={form} values={values} onChange={changeValues} />
        )}
        <Column gap="sm">
          {values.games.map((row, index) => (
            <GameRow key={index} row={row} index={index} entry={entry} isSubmitted={isSubmitted} />
          ))}
          <WinnerLine values={values} />
          <ErrorText
            message={
              errors.games?.type === 'wrongCount'
                ? t('matches.editor.noGames')
                : errors.games?.message
            }
          />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
};

export default MatchForm;
