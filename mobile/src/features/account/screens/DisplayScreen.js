import { LANGUAGES } from '@takkyu/core/common/languages.js';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import RadioGroup from '../../../components/RadioGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import { APPEARANCES, displayChanged, selectDisplay } from '../../auth/displaySlice';

const DisplayScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const display = useSelector(selectDisplay);
  return (
    <Screen>
      <Header title={t('account.display')} />
      <ScrollBody>
        <Card>
          <SectionLabel>{t('account.language')}</SectionLabel>
          <RadioGroup
            label={t('account.language')}
            options={[
              { value: null, label: t('account.phoneLanguage') },
              ...LANGUAGES.map((value) => ({ value, label: t(`auth.languageNames.${value}`) })),
            ]}
            value={display.language}
            onChange={(language) => dispatch(displayChanged({ language }))}
          />
        </Card>
        <Card>
          <SectionLabel>{t('account.appearance')}</SectionLabel>
          <RadioGroup
            label={t('account.appearance')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`account.appearances.${value}`),
            }))}
            value={display.appearance}
            onChange={(appearance) => dispatch(displayChanged({ appearance }))}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
};

export default DisplayScreen;
