import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Logo from '../../../components/Logo';
import Row from '../../../components/Row';
import { useTheme } from '../../../theme/theme';
import { fontSizes } from '../../../theme/tokens';

// In a shorter window, a logo above the name pushes the submit button off the screen.
const MIN_STACKED_HEIGHT = 760;

/** The app's logo, name and purpose. */
const Brand = () => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT && !hasLargeText;
  return (
    <Column gap="xs" centered>
      {isStacked && <Logo />}
      <Row>
        {!isStacked && <Logo size={44} />}
        <AppText role="heading" variant="title" scaling="grid" style={styles.name}>
          {t('auth.appNameStart')}
          <AppText variant="title" scaling="grid" color="accentText" style={styles.name}>
            {t('auth.appNameEnd')}
          </AppText>
        </AppText>
      </Row>
      <AppText color="secondary" centered>
        {t('auth.tagline')}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({ name: { fontSize: fontSizes.brand, lineHeight: 52 } });

export default Brand;
