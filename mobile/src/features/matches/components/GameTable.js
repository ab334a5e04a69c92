import { isDeuceGame } from '@takkyu/core/matches/games.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';

const GameTable = ({ games }) => {
  const { t } = useTranslation();
  const renderPoints = (points, otherPoints) => (
    <AppText
      variant="figure"
      color={points > otherPoints ? 'accentText' : 'text'}
      centered
      scaling="compact"
      style={styles.points}
    >
      {points}
    </AppText>
  );
  return (
    <Card>
      {games.map((game, index) => (
        <Row key={index} gap="xs" accessible>
          <Column fill>
            <AppText variant="detail" color="secondary">
              {t('matches.game', { number: index + 1 })}
            </AppText>
          </Column>
          {renderPoints(game.a, game.b)}
          <AppText color="secondary">–</AppText>
          {renderPoints(game.b, game.a)}
          <Column fill style={styles.trailing}>
            {isDeuceGame(game) && <Badge label={t('matches.deuce')} />}
          </Column>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  points: { minWidth: 36 },
  trailing: { alignItems: 'flex-end' },
});

export default GameTable;
