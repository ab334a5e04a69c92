import { getGameError, getGameWinner } from '@takkyu/core/matches/games.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { sizes, spacing } from '../../../theme/tokens';
import { getRowError, parseGame } from './formValues';
import ScoreBox from './ScoreBox';

/** `entry` is from `useScoreEntry`. */
const GameRow = ({ row, index, entry, isSubmitted, onLayout }) => {
  const { t } = useTranslation();
  const { formatFieldError } = useFormat();
  const styles = useStyles();
  const number = index + 1;
  const game = parseGame(row);
  const winner = getGameError(game) ? null : getGameWinner(game);
  const error = getRowError(row, isSubmitted);

  const getPlaceholder = (field) => {
    if (entry.isTyping || entry.cursor.index !== index) return undefined;
    return entry.cursor.field === field ? t('matches.lost') : t('matches.won');
  };

  const renderBox = (side, field) => (
    <ScoreBox
      aria-label={t('matches.editor.points', { number, side })}
      value={row[field]}
      placeholder={getPlaceholder(field)}
      isActive={entry.cursor.index === index && entry.cursor.field === field}
      isTyping={entry.isTyping}
      isWinner={winner === side}
      isInvalid={Boolean(error)}
      onFocus={() => entry.selectBox({ index, field })}
      onChange={(text) => entry.typePoints({ index, field }, text)}
    />
  );

  return (
    <Column gap="xs" onLayout={onLayout}>
      <Row gap="xs">
        <AppText variant="detail" color="secondary" scaling="compact" style={styles.label}>
          {t('matches.game', { number })}
        </AppText>
        {renderBox('A', 'a')}
        <AppText aria-hidden color="secondary" style={styles.dash}>
          –
        </AppText>
        {renderBox('B', 'b')}
        <View style={styles.action}>
          {(row.a !== '' || row.b !== '') && (
            <IconButton
              icon="close"
              color="secondary"
              background="transparent"
              size={36}
              label={t('matches.editor.removeGame', { number })}
              onPress={() => entry.removeGame(index)}
            />
          )}
        </View>
      </Row>
      <ErrorText message={error && formatFieldError(error)} />
    </Column>
  );
};

const useStyles = createStylesHook(({ textScales }) => ({
  label: { minWidth: 66 * textScales.compact },
  dash: { paddingHorizontal: spacing.xs },
  action: { width: sizes.touchTarget, marginRight: -spacing.md },
}));

export default GameRow;
