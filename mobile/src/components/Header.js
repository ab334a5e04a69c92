import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';

/** `root` omits the back button. `children` are the trailing actions. */
const Header = ({ title, subtitle, root, largeTitle = root, leading, children }) => {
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
      <Column style={styles.titles}>
        <AppText
          role="heading"
          variant={largeTitle ? 'title' : 'heading'}
          scaling="compact"
          numberOfLines={largeTitle ? 1 : 2}
          adjustsFontSizeToFit={largeTitle}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="accentText" scaling="compact" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 64, gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});

export default Header;
