import { countGamesWon, getMatchWinner } from '@takkyu/core/matches/games.js';
import { SIDE_FIELDS } from '@takkyu/core/matches/players.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { formatScore } from '../figures';
import NarrowName from './NarrowName';
import PlayerAvatar from './PlayerAvatar';

const PlayerSlot = ({ label, player, avatarSize, onPress }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const Container = onPress ? Touchable : View;
  const name = player ? formatName(player.displayName) : t('matches.picker.title');
  return (
    <Container
      accessible
      aria-label={onPress && t('common.labelWithValue', { label, value: name })}
      onPress={onPress}
      style={styles.slot}
    >
      {player ? (
        <PlayerAvatar player={player} size={avatarSize} />
      ) : (
        <IconDisc icon="plus" size={avatarSize} />
      )}
      <NarrowName name={name} full={!onPress} color={player ? 'text' : 'accentText'} centered />
    </Container>
  );
};

/** Both `sides` around the score of `games`. `onPressSlot({side, index})` makes players tappable. */
const LineUp = ({ sides, games, onPressSlot }) => {
  const { t } = useTranslation();
  const gamesWon = countGamesWon(games);
  const winner = getMatchWinner(games);

  const renderSide = (side) => (
    <Card highlighted={winner === side} style={styles.side}>
      <Row gap="xs" style={styles.title}>
        {winner === side && <Icon name="trophy" size={14} color="accentText" />}
        <SectionLabel color={winner === side ? 'accentText' : 'secondary'} centered>
          {winner === side ? t('matches.winner') : t('matches.side', { side })}
        </SectionLabel>
      </Row>
      {sides[SIDE_FIELDS[side]].map((player, index, players) => (
        <PlayerSlot
          key={index}
          label={t('matches.editor.slot', { side, number: index + 1 })}
          player={player}
          avatarSize={players.length === 1 ? 44 : 28}
          onPress={onPressSlot && (() => onPressSlot({ side, index }))}
        />
      ))}
    </Card>
  );

  return (
    <Row>
      {renderSide('A')}
      <AppText variant="figure" aria-live="polite" centered style={styles.score}>
        {formatScore(gamesWon.A, gamesWon.B)}
      </AppText>
      {renderSide('B')}
    </Row>
  );
};

const styles = StyleSheet.create({
  side: { flex: 1, alignSelf: 'stretch', gap: spacing.xs, paddingHorizontal: spacing.xs },
  title: { justifyContent: 'center' },
  slot: { alignItems: 'center', gap: spacing.xs },
  score: { minWidth: 44, flexShrink: 0 },
});

export default LineUp;
