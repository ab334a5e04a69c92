import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ErrorText from '../../../components/ErrorText';
import Footer from '../../../components/Footer';
import Field from '../../../components/form/Field';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import LeagueSettings from './LeagueSettings';
import { toLeaguesInput } from './setupValues';

/** The setup's second step. Leaving it calls `onBack` instead of closing the screen. */
const SettingsStep = ({ form, header, values, ratingsQuery, onChange, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { errors, isSubmitting } = form.formState;

  usePreventRemove(true, ({ data }) => {
    if (form.isFinished()) navigation.dispatch(data.action);
    else onBack();
  });

  const footer = (
    <Footer offlineMessage={t('common.offlineForm')}>
      <ErrorText
        message={(errors.groups ?? errors.eventId)?.message ?? form.errorMessage}
        scaling="compact"
      />
      <Button
        label={t('leagues.setup.start')}
        disabled={!ratingsQuery.data}
        busy={isSubmitting}
        onPress={form.submitForm}
      />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      {header}
      <ScrollBody>
        <Field
          form={form}
          name="name"
          label={t('leagues.setup.name')}
          placeholder={t('leagues.setup.nameExample')}
        />
        <QueryState query={ratingsQuery}>
          {({ items }) => (
            <LeagueSettings
              values={values}
              input={toLeaguesInput(values, items)}
              onChange={onChange}
            />
          )}
        </QueryState>
        <Button small variant="text" label={t('leagues.setup.changePlayers')} onPress={onBack} />
      </ScrollBody>
    </Screen>
  );
};

export default SettingsStep;
