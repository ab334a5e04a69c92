import { useTranslation } from 'react-i18next';
import PhraseRow from '../../../components/PhraseRow';

/** The non-empty `parts` as secondary text, separated by dots. */
const DetailLine = ({ parts }) => {
  const { t } = useTranslation();
  return (
    <PhraseRow
      phrases={parts}
      separator={t('common.partSeparator')}
      variant="detail"
      color="secondary"
    />
  );
};

export default DetailLine;
