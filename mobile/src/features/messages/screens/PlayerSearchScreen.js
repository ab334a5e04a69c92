import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Icon from '../../../components/Icon';
import PersonRow from '../../../components/PersonRow';
import QueryList from '../../../components/QueryList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SelectChip from '../../../components/SelectChip';
import { useFormat } from '../../../i18n/useFormat';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useProfileLabels } from '../../profile/useProfileLabels';
import SearchBox from '../components/SearchBox';
import { usePlayerSearch } from '../playerQueries';
import { listPageItems } from '../queries';

const SEARCH_DELAY_MS = 300;
const SKELETON_HEIGHTS = [56, 56, 56];

const PlayerSearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { joinParts, formatFieldError } = useFormat();
  const { formatProfileSummary, listRegionOptions, listPlayStyleOptions } = useProfileLabels();
  const [region, setRegion] = useState(null);
  const [playStyle, setPlayStyle] = useState(null);
  const [searchText, setSearchText] = useState('');
  const searchQuery = usePlayerSearch({
    region,
    playStyle,
    q: useDebouncedValue(searchText, SEARCH_DELAY_MS),
  });
  const fieldError = searchQuery.error?.fields?.q;

  const filters = (
    <Column gap="xs">
      <SearchBox
        label={t('messages.search.text')}
        value={searchText}
        error={fieldError && formatFieldError(fieldError)}
        onChange={setSearchText}
      />
      <Row wrap>
        <SelectChip
          label={t('profile.region')}
          options={[
            { value: null, label: t('messages.search.allRegions') },
            ...listRegionOptions(),
          ]}
          value={region}
          onChange={setRegion}
        />
        <SelectChip
          label={t('profile.playStyle')}
          options={[
            { value: null, label: t('messages.search.allStyles') },
            ...listPlayStyleOptions(),
          ]}
          value={playStyle}
          onChange={setPlayStyle}
        />
      </Row>
    </Column>
  );

  return (
    <Screen>
      <Header title={t('messages.search.title')} />
      <QueryList
        query={searchQuery}
        items={listPageItems(searchQuery.data)}
        skeletonHeights={SKELETON_HEIGHTS}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            subtitle={joinParts(formatProfileSummary(item), item.regionDetail)}
            trailing={<Icon name="chevron-right" size={20} color="secondary" />}
            onPress={() => navigation.navigate('PlayerProfile', { userId: item.id })}
          />
        )}
        ListHeaderComponent={filters}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t('messages.search.emptyTitle')}
            message={t('messages.search.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default PlayerSearchScreen;
