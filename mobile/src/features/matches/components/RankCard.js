import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import PlayerFigureRow from './PlayerFigureRow';

/** A PlayerFigureRow with its `rank`, highlighted if `player` is the user. */
const RankCard = ({ rank, player, onPress, ...rowProps }) => {
  const { userId } = useAccount();
  return (
    <Card accessible highlighted={player.userId === userId} onPress={onPress} style={styles.card}>
      <Row>
        <AppText variant="strong" color="secondary" centered scaling="compact" style={styles.rank}>
          {rank}
        </AppText>
        <Column fill>
          <PlayerFigureRow player={player} nameLineCount={2} {...rowProps} />
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.sm },
  rank: { minWidth: 24 },
});

export default RankCard;
