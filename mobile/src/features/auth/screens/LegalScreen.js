import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';

const SECTIONS = {
  terms: ['service', 'account', 'conduct', 'fees', 'availability', 'leaving'],
  privacy: ['stored', 'visibility', 'email', 'crashes', 'phone', 'reports', 'deletion'],
};

/** `route.params.page` is a key of SECTIONS. */
const LegalScreen = ({ route }) => {
  const { page } = route.params;
  const { t } = useTranslation();
  return (
    <Screen offlineMessage={t('common.offlineForm')}>
      <Header title={t(`legal.${page}.title`)} />
      <ScrollBody>
        {SECTIONS[page].map((section) => (
          <Card key={section}>
            <SectionLabel>{t(`legal.${page}.${section}.heading`)}</SectionLabel>
            <AppText selectable>{t(`legal.${page}.${section}.body`)}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default LegalScreen;
