import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';

export const TITLE_LINE_COUNT = 2;

/**
 * `root` omits the back button. `children` are the trailing actions.
 * `filter` is a trailing chip, which is shortened before the title is.
 */
const Header = ({ title, subtitle, root, largeTitle = root, leading, filter, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      {!root && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      {leading}
      <Column style={[styles.titles, filter && styles.wholeTitles]}>
        <AppText
          role="heading"
          variant={largeTitle ? 'title' : 'heading'}
          scaling="compact"
          numberOfLines={root ? 1 : TITLE_LINE_COUNT}
          adjustsFontSizeToFit={root}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="accentText" scaling="compact" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {filter}
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 64, gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  wholeTitles: { flexShrink: 0, paddingRight: spacing.md },
});

export default Header;
