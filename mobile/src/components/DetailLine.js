import { useTranslation } from 'react-i18next';
import PhraseRow from './PhraseRow';

/** The non-empty `parts` as secondary text, separated by dots. */
const DetailLine = ({ parts, ...textProps }) => {
  const { t } = useTranslation();
  return (
    <PhraseRow
      phrases={parts}
      separator={t('common.partSeparator')}
      variant="detail"
      color="secondary"
      {...textProps}
    />
  );
};

export default DetailLine;
