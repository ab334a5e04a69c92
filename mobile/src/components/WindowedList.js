import { FlatList } from 'react-native';

// Two screens on each side of the visible one. The default of 21 mounts hundreds of rows.
const MOUNTED_SCREEN_COUNT = 5;

const WindowedList = (props) => <FlatList windowSize={MOUNTED_SCREEN_COUNT} {...props} />;

export default WindowedList;
