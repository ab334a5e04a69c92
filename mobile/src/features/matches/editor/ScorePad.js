import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';

const KEY_ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10, 11],
];

/** Enters a whole game with one tap on the loser's points. `entry` is from `useScoreEntry`. */
const ScorePad = ({ entry }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFull = entry.cursor.index < 0;

  return (
    <Column style={styles.pad}>
      <Row spread>
        <AppText variant="detail" color="secondary" scaling="compact">
          {isFull ? t('matches.pad.full') : t('matches.pad.hint')}
        </AppText>
        <Button
          small
          variant="text"
          icon="keyboard-outline"
          label={t('matches.pad.useKeyboard')}
          onPress={entry.toggleTyping}
          style={styles.modeButton}
        />
      </Row>
      {KEY_ROWS.map((keyRow) => (
        <View key={keyRow[0]} style={styles.keyRow}>
          {keyRow.map((points) => (
            <Touchable
              key={points}
              aria-label={t('matches.pad.key', { points })}
              disabled={isFull}
              onPress={() => entry.enterLoserPoints(points)}
              style={styles.keyTarget}
            >
              <View style={styles.key}>
                <AppText
                  variant="smallFigure"
                  color={isFull ? 'secondary' : 'text'}
                  scaling="compact"
                >
                  {points}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </Column>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  pad: { marginTop: -spacing.md },
  modeButton: { paddingHorizontal: spacing.xs },
  keyRow: { flexDirection: 'row' },
  keyTarget: { flex: 1, padding: 3 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.raised,
  },
}));

export default ScorePad;
