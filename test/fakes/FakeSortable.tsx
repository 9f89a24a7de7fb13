import { View } from 'react-native';

function Grid({ data, keyExtractor, renderItem }) {
  return data.map((item) => <View key={keyExtractor(item)}>{renderItem({ item })}</View>);
}

export const FakeSortable = { Grid, Handle: View };
