import { ScrollView } from 'react-native';
import { useScrollProps } from './useScrollProps';

const ScrollBody = ({ onRefresh, hasFloatingButton, ...scrollViewProps }) => (
  <ScrollView {...useScrollProps({ onRefresh, hasFloatingButton })} {...scrollViewProps} />
);

export default ScrollBody;
