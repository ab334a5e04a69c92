import Icon from './Icon';
import ListRow from './ListRow';

const RadioRow = ({ selected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={selected}
    aria-label={rowProps.title}
    trailing={
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        color={selected ? 'accentText' : 'secondary'}
      />
    }
    {...rowProps}
  />
);

export default RadioRow;
