import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

// Two screens on each side of the visible one. The default of 21 mounts hundreds of rows.
const MOUNTED_SCREEN_COUNT = 5;

/**
 * A FlatList that mounts only the rows near the screen. The `gap` of `contentContainerStyle` moves
 * into the cells, because FlatList mounts every remaining row if its window ends between two cells.
 */
const WindowedList = ({ contentContainerStyle = {}, ...props }) => {
  const { gap, ...contentStyle } = StyleSheet.flatten(contentContainerStyle);
  const separator = useMemo(() => <View style={{ height: gap }} />, [gap]);
  return (
    <FlatList
      windowSize={MOUNTED_SCREEN_COUNT}
      contentContainerStyle={contentStyle}
      ItemSeparatorComponent={separator}
      ListHeaderComponentStyle={{ marginBottom: gap }}
      ListFooterComponentStyle={{ marginTop: gap }}
      {...props}
    />
  );
};

export default WindowedList;
