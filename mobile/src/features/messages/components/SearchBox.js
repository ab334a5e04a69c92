import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import TextBox from '../../../components/form/TextBox';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';

const SearchBox = ({ label, busy, ...props }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TextBox
      label={label}
      hideLabel
      placeholder={label}
      returnKeyType="search"
      autoCapitalize="none"
      trailing={
        <View style={styles.icon}>
          {busy ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
          ) : (
            <Icon name="magnify" color="secondary" />
          )}
        </View>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({ icon: { paddingRight: spacing.md } });

export default SearchBox;
