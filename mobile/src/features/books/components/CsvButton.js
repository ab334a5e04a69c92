import { useTranslation } from 'react-i18next';
import { getCsv } from '../../../api/books';
import Button from '../../../components/Button';
import { useShareCsv } from '../../../components/useShareCsv';

/** Shares the "statement" or "payments" `report` for the days of `statement`. */
const CsvButton = ({ teamId, report, statement: { from, to } }) => {
  const { t } = useTranslation();
  const { shareCsv, isPending } = useShareCsv((api, language) =>
    getCsv(api, teamId, report, { from, to, language }),
  );
  return (
    <Button
      small
      variant="secondary"
      icon="share-variant"
      label={t(`books.csv.${report}.label`)}
      busy={isPending}
      onPress={() => shareCsv(t(`books.csv.${report}.fileName`, { from, to }))}
    />
  );
};

export default CsvButton;
