import { useTheme } from '../theme/theme';
import AppText from './AppText';
import Column from './Column';
import Toggle from './Toggle';

/** With large text, `hint` moves from beside the switch to beneath it. */
const ToggleRow = ({ label, hint, ...toggleProps }) => {
  const { hasLargeText } = useTheme();
  const hintText = hint ? (
    <AppText variant="detail" color="secondary">
      {hint}
    </AppText>
  ) : null;
  return (
    <Column>
      <Toggle label={label} {...toggleProps}>
        <Column fill>
          <AppText variant="strong">{label}</AppText>
          {!hasLargeText && hintText}
        </Column>
      </Toggle>
      {hasLargeText && hintText}
    </Column>
  );
};

export default ToggleRow;
