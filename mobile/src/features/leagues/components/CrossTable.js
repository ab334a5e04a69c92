import { findResult, getPlayerOutcome } from '@takkyu/core/leagues/results.js';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useAccount } from '../../../services/context';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { sizes, spacing } from '../../../theme/tokens';
import NarrowName from '../../matches/components/NarrowName';
import { splitName } from '../../matches/splitName';
import { useLeagueLabels } from '../useLeagueLabels';
import { getColumnWidth } from './columnWidth';

const ROW_HEIGHT = 52;
const HEADER_HEIGHT = 42;
const NAME_WIDTH = 108;

const OutcomeMark = ({ result, playerIndex }) => {
  if (result.outboxItem) return <Icon name="clock-outline" size={16} color="accentText" />;
  return getPlayerOutcome(result, playerIndex).isWin ? (
    <Icon name="circle-outline" size={16} color="good" />
  ) : (
    <Icon name="close" size={16} color="secondary" />
  );
};

/** Each row holds one player's results. The names stay in view while the columns scroll. */
const CrossTable = ({ league, onPressPairing }) => {
  const styles = useStyles();
  const { textScales } = useTheme();
  const [viewportWidth, setViewportWidth] = useState(0);
  const { userId } = useAccount();
  const { getPlayerName, formatOutcome, describePairing } = useLeagueLabels(league);
  const playerIndexes = Array.from(league.players.keys());
  const columnCount = league.players.length;
  const columnWidth = getColumnWidth({
    viewportWidth,
    columnCount,
    minWidth: sizes.touchTarget * textScales.grid,
  });
  const getRowStyle = (index) => [
    styles.row,
    league.players[index].userId === userId && styles.ownRow,
  ];

  const renderCell = (pairing) => {
    const { indexA, indexB } = pairing;
    if (indexA === indexB) return <View key={indexB} style={[styles.cell, styles.diagonal]} />;
    const result = findResult(league.results, pairing);
    return (
      <Touchable
        key={indexB}
        aria-label={describePairing(pairing)}
        onPress={() => onPressPairing(pairing)}
        style={styles.cell}
      >
        {result ? (
          <>
            <OutcomeMark result={result} playerIndex={indexA} />
            <AppText variant={result.games ? 'label' : 'cell'} scaling="compact" numberOfLines={1}>
              {formatOutcome(result, indexA)}
            </AppText>
          </>
        ) : (
          <Icon name="plus" size={16} color="secondary" />
        )}
      </Touchable>
    );
  };

  return (
    <Card style={styles.table}>
      <View style={styles.names}>
        {playerIndexes.map((index) => (
          <Row key={index} gap="xs" accessible style={[getRowStyle(index), styles.name]}>
            <AppText variant="badge" color="accentText" scaling="compact" style={styles.number}>
              {index + 1}
            </AppText>
            <Column fill>
              <NarrowName name={getPlayerName(index)} />
            </Column>
          </Row>
        ))}
      </View>
      <ScrollView
        horizontal
        persistentScrollbar
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        style={styles.viewport}
      >
        <View style={{ width: columnCount * columnWidth }}>
          <View aria-hidden style={styles.header}>
            {playerIndexes.map((index) => (
              <View key={index} style={styles.cell}>
                <AppText variant="badge" color="accentText" scaling="compact">
                  {index + 1}
                </AppText>
                <AppText variant="cell" color="secondary" numberOfLines={1}>
                  {splitName(getPlayerName(index))[0]}
                </AppText>
              </View>
            ))}
          </View>
          {playerIndexes.map((indexA) => (
            <View key={indexA} style={getRowStyle(indexA)}>
              {playerIndexes.map((indexB) => renderCell({ indexA, indexB }))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
};

const useStyles = createStylesHook(({ colors, textScales }) => ({
  table: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    overflow: 'hidden',
  },
  names: { width: NAME_WIDTH, paddingTop: HEADER_HEIGHT * textScales.compact },
  name: { paddingHorizontal: spacing.sm },
  number: { minWidth: 12, flexShrink: 0 },
  viewport: { flex: 1 },
  header: { flexDirection: 'row', height: HEADER_HEIGHT * textScales.compact },
  row: {
    flexDirection: 'row',
    height: ROW_HEIGHT * textScales.compact,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  ownRow: { backgroundColor: colors.accentTint },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
  diagonal: { backgroundColor: colors.hairline },
}));

export default CrossTable;
