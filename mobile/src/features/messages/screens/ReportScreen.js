import { REPORTED_MESSAGE_COUNT } from '@takkyu/core/messages/rules.js';
import { newReportSchema, REPORT_REASONS } from '@takkyu/core/messages/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useFeedback } from '../../../components/FeedbackProvider';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import InputFrame from '../../../components/form/InputFrame';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import RadioGroup from '../../../components/RadioGroup';
import { useNewId } from '../../../utils/ids';
import { useCreateReport } from '../playerQueries';

const ReasonInput = ({ value, error, onChange }) => {
  const { t } = useTranslation();
  const label = t('messages.report.reason');
  const options = REPORT_REASONS.map((reason) => ({
    value: reason,
    label: t(`messages.report.reasons.${reason}`),
  }));
  return (
    <InputFrame label={label} error={error && t('messages.report.reasonRequired')}>
      <RadioGroup label={label} options={options} value={value} onChange={onChange} />
    </InputFrame>
  );
};

const ReportScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { userId, displayName } = route.params;
  const { showToast } = useFeedback();
  const createReport = useCreateReport();
  const form = useAppForm({
    schema: newReportSchema,
    defaultValues: { id: useNewId(), userId, reason: null, note: '' },
    onSubmit: createReport.mutateAsync,
    onSuccess: () => {
      showToast(t('messages.report.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      header={<Header title={t('messages.report.title')} subtitle={displayName} />}
      submitLabel={t('messages.report.submit')}
    >
      <AppText variant="detail" color="secondary">
        {t('messages.report.prompt', { max: REPORTED_MESSAGE_COUNT })}
      </AppText>
      <Field form={form} name="reason" as={ReasonInput} />
      <Field form={form} name="note" label={t('messages.report.note')} multiline />
    </FormScreen>
  );
};

export default ReportScreen;
