import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Row from '../../../components/Row';

const LegalLinks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap="xs" style={styles.links}>
      {['terms', 'privacy'].map((page) => (
        <Button
          key={page}
          small
          variant="text"
          label={t(`legal.${page}.title`)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });

export default LegalLinks;
