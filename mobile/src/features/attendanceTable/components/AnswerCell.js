import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import AnswerIcon from '../../schedule/components/AnswerIcon';

/** Memoized, so that a horizontal scroll renders only the columns that it adds. */
const AnswerCell = ({ member, event, answer, statusLabel, isPending, onSelect }) => {
  const { formatName, joinParts } = useFormat();
  const label = joinParts(formatName(member.displayName), event.label, statusLabel);
  const Cell = onSelect ? Touchable : View;
  const cellProps = onSelect
    ? { onPress: () => onSelect({ member, event, answer }) }
    : { accessible: true, role: 'img' };
  return (
    <Cell aria-label={label} style={styles.cell} {...cellProps}>
      {answer && <AnswerIcon answer={answer} size={answer === 'noReply' ? 16 : 24} />}
      {isPending && (
        <View style={styles.pendingMark}>
          <Icon name="clock-outline" size={12} color="secondary" />
        </View>
      )}
    </Cell>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pendingMark: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.md },
});

export default memo(AnswerCell);
