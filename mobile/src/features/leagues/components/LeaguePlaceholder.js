import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';

/** The screen shown while `query` is loading or has failed. */
const LeaguePlaceholder = ({ query }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('leagues.title')} />
      <ScrollBody>
        <QueryState query={query}>{() => null}</QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default LeaguePlaceholder;
