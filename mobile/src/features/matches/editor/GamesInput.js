import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import GameRow from './GameRow';
import WinnerLine from './WinnerLine';

/** The rows of `values.games`. `entry` is from `useScoreEntry`. */
const GamesInput = ({ form, values, entry, onLayout, onRowLayout }) => {
  const { t } = useTranslation();
  const { errors, isSubmitted } = form.formState;
  const errorMessage =
    errors.games?.type === 'wrongCount' ? t('matches.editor.noGames') : errors.games?.message;
  return (
    <Column gap="sm" onLayout={onLayout}>
      <ErrorText message={errorMessage} />
      {values.games.map((row, index) => (
        <GameRow
          key={index}
          row={row}
          index={index}
          entry={entry}
          isSubmitted={isSubmitted}
          onLayout={(event) => onRowLayout(index, event)}
        />
      ))}
      {values.games.length === 1 && !entry.isTyping && (
        <AppText variant="caption" color="secondary" centered>
          {t('matches.pad.sideHint')}
        </AppText>
      )}
      <WinnerLine values={values} />
    </Column>
  );
};

export default GamesInput;
