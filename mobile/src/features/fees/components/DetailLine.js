import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';

/** The non-empty `parts`, separated by dots. It wraps between parts, so a date stays whole. */
const DetailLine = ({ parts }) => {
  const { t } = useTranslation();
  const shownParts = parts.filter(Boolean);
  return (
    <View style={styles.line}>
      {shownParts.map((part, index) => (
        <AppText key={index} variant="detail" color="secondary">
          {part}
          {index < shownParts.length - 1 && t('common.partSeparator')}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ line: { flexDirection: 'row', flexWrap: 'wrap' } });

export default DetailLine;
