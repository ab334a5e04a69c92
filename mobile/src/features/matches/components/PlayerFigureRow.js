import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import PhraseRow from '../../../components/PhraseRow';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import PlayerAvatar from './PlayerAvatar';

/** A `player` and their `figure`, above the `details` phrases and an optional `note`. */
const PlayerFigureRow = ({
  player,
  nameLineCount,
  figure,
  figureVariant = 'heading',
  figureColor = 'accentText',
  details,
  note,
}) => {
  const { formatName } = useFormat();
  const { hasLargeText } = useTheme();
  return (
    <Row>
      {!hasLargeText && <PlayerAvatar player={player} />}
      <Column fill>
        <Row wrap={hasLargeText} gap="xs">
          <AppText variant="strong" numberOfLines={nameLineCount}>
            {formatName(player.displayName)}
          </AppText>
          <AppText
            variant={figureVariant}
            color={figureColor}
            scaling="compact"
            style={styles.figure}
          >
            {figure}
          </AppText>
        </Row>
        <PhraseRow phrases={details} gap="md" variant="caption" color="secondary" />
        {note && (
          <AppText variant="caption" color="info">
            {note}
          </AppText>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  figure: { flexShrink: 0, marginLeft: 'auto' },
});

export default PlayerFigureRow;
