import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import { useServices } from '../../../services/context';

const SECTIONS = {
  terms: ['service', 'account', 'conduct', 'fees', 'availability', 'leaving'],
  privacy: ['stored', 'visibility', 'email', 'crashes', 'phone', 'reports', 'deletion'],
};

const LegalSection = ({ heading, body }) => (
  <Card>
    <SectionLabel>{heading}</SectionLabel>
    <AppText selectable>{body}</AppText>
  </Card>
);

/** `route.params.page` is a key of SECTIONS. */
const LegalScreen = ({ route }) => {
  const { page } = route.params;
  const { t } = useTranslation();
  const { name, contact } = useServices().operator;
  return (
    <Screen offlineMessage={t('common.offlineForm')}>
      <Header title={t(`legal.${page}.title`)} />
      <ScrollBody>
        {SECTIONS[page].map((section) => (
          <LegalSection
            key={section}
            heading={t(`legal.${page}.${section}.heading`)}
            body={t(`legal.${page}.${section}.body`)}
          />
        ))}
        {name ? <LegalSection heading={t('legal.operator')} body={name} /> : null}
        {contact ? <LegalSection heading={t('legal.contact')} body={contact} /> : null}
      </ScrollBody>
    </Screen>
  );
};

export default LegalScreen;
