import { isDeuceGame } from '@takkyu/core/matches/games.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { createStylesHook, useTheme } from '../../../theme/theme';

const GameTable = ({ games }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const renderBadge = (game) => isDeuceGame(game) && <Badge label={t('matches.deuce')} />;
  const renderPoints = (points, otherPoints) => (
    <AppText
      variant="figure"
      color={points > otherPoints ? 'accentText' : 'text'}
      centered
      style={styles.points}
    >
      {points}
    </AppText>
  );
  return (
    <Card>
      {games.map((game, index) => (
        <Row key={index} gap="xs" accessible>
          <Column fill style={styles.leading}>
            <AppText variant="detail" color="secondary">
              {t('matches.game', { number: index + 1 })}
            </AppText>
            {hasLargeText && renderBadge(game)}
          </Column>
          {renderPoints(game.a, game.b)}
          <AppText color="secondary">–</AppText>
          {renderPoints(game.b, game.a)}
          {!hasLargeText && (
            <Column fill style={styles.trailing}>
              {renderBadge(game)}
            </Column>
          )}
        </Row>
      ))}
    </Card>
  );
};

const useStyles = createStylesHook(({ textScales }) => ({
  points: { minWidth: 36 * textScales.compact },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
}));

export default GameTable;
