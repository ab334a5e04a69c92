import { StyleSheet, View } from 'react-native';
import TextBox from '../../../components/form/TextBox';
import Icon from '../../../components/Icon';
import { spacing } from '../../../theme/tokens';

const SearchBox = ({ label, ...props }) => (
  <TextBox
    label={label}
    hideLabel
    placeholder={label}
    returnKeyType="search"
    autoCapitalize="none"
    trailing={
      <View style={styles.icon}>
        <Icon name="magnify" color="secondary" />
      </View>
    }
    {...props}
  />
);

const styles = StyleSheet.create({ icon: { paddingHorizontal: spacing.md } });

export default SearchBox;
