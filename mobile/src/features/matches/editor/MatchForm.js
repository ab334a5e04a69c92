import { MATCH_FORMATS } from '@takkyu/core/matches/players.js';
import { newMatchSchema } from '@takkyu/core/matches/schemas.js';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import Footer from '../../../components/Footer';
import { useAppForm } from '../../../components/form/useAppForm';
import { useLeaveGuard } from '../../../components/form/useLeaveGuard';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import { useScrollProps } from '../../../components/useScrollProps';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import DateAndEventInput from './DateAndEventInput';
import EditorHeader from './EditorHeader';
import GameRow from './GameRow';
import { changeFormat, changeTeam, toMatchInput } from './formValues';
import PlayersInput from './PlayersInput';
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
  const values = useWatch({ control: form.control });
  const { errors, isSubmitted, isSubmitting } = form.formState;

  const changeValues = (changes) => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) form.trigger();
  };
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
        onChangeTeam={isNew && ((teamId) => changeValues(changeTeam(values, teamId, userId)))}
      />
      <KeyboardAwareScrollView
        {...useScrollProps()}
        ref={scrollView}
        bottomOffset={footerHeight + spacing.xxxl}
        onContentSizeChange={revealNewRow}
      >
        <DateAndEventInput form={form} values={values} onChange={changeValues} />
        <SegmentedControl
          label={t('matches.format')}
          options={MATCH_FORMATS.map((value) => ({ value, label: t(`matches.formats.${value}`) }))}
          value={values.format}
          onChange={(format) => changeValues(changeFormat(values, format))}
        />
        <PlayersInput
          values={values}
          error={(errors.sideA ?? errors.sideB)?.message}
          onChange={changeValues}
        />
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
