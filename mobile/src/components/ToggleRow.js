import AppText from './AppText';
import Column from './Column';
import Toggle from './Toggle';

const ToggleRow = ({ label, hint, ...toggleProps }) => (
  <Toggle label={label} {...toggleProps}>
    <Column fill>
      <AppText variant="strong">{label}</AppText>
      {hint ? (
        <AppText variant="detail" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  </Toggle>
);

export default ToggleRow;
