import { createStylesHook, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import Chevron from './Chevron';
import IconDisc from './IconDisc';
import ListRow from './ListRow';

const SettingsRow = ({ icon, destructive, ...rowProps }) => {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <ListRow
      leading={!hasLargeText && <IconDisc icon={icon} color={destructive ? 'bad' : 'accentText'} />}
      titleColor={destructive ? 'bad' : 'text'}
      trailing={<Chevron />}
      style={styles.row}
      {...rowProps}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: spacing.md, borderBottomWidth: 1, borderColor: colors.hairline },
}));

export default SettingsRow;
