import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import { spacing } from '../../../theme/tokens';

/** Recent values for the field above. `suggestions` is a list of `{label, event}`. */
const SuggestionChips = ({ suggestions, onSelect }) => {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map(({ label, event }) => (
        <Chip
          key={label}
          icon="history"
          label={label}
          accessibilityHint={t('schedule.editor.suggestionHint')}
          onPress={() => onSelect(event)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default SuggestionChips;
