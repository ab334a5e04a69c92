import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Chevron from '../../../components/Chevron';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import PersonRow from '../../../components/PersonRow';
import QueryList from '../../../components/QueryList';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SelectChip from '../../../components/SelectChip';
import { useFormat } from '../../../i18n/useFormat';
import { listPageItems } from '../../../services/pages';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useProfileLabels } from '../../profile/useProfileLabels';
import SearchBox from '../components/SearchBox';
import { usePlayerSearch } from '../playerQueries';

const SEARCH_DELAY_MS = 300;
const SKELETON_HEIGHTS = [72, 72, 72];

const PlayerSearchScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { joinParts, formatFieldError } = useFormat();
  const { formatPlayStyle, formatRegion, listRegionOptions, listPlayStyleOptions } =
    useProfileLabels();
  const [region, setRegion] = useState(null);
  const [playStyle, setPlayStyle] = useState(null);
  const [searchText, setSearchText] = useState(route.params.searchText);
  const searchQuery = usePlayerSearch({
    region,
    playStyle,
    q: useDebouncedValue(searchText, SEARCH_DELAY_MS),
  });
  const fieldError = searchQuery.error?.fields?.q;
  const hasFilters = Boolean(region || playStyle || searchText);

  const clearFilters = () => {
    setRegion(null);
    setPlayStyle(null);
    setSearchText('');
  };

  const describePlayer = (player) =>
    [formatPlayStyle(player.playStyle), joinParts(formatRegion(player.region), player.regionDetail)]
      .filter(Boolean)
      .join('\n');

  const filters = (
    <Column gap="xs">
      <SearchBox
        label={t('messages.search.text')}
        value={searchText}
        error={fieldError && formatFieldError(fieldError)}
        busy={searchQuery.isPlaceholderData}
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
    <Screen offlineMessage={t('messages.search.offline')}>
      <Header title={t('messages.search.title')} />
      <QueryList
        // Invalid text has no results. A retry would fail again.
        query={fieldError ? { ...searchQuery, data: [] } : searchQuery}
        items={listPageItems(searchQuery.data)}
        skeletonHeights={SKELETON_HEIGHTS}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <PersonRow
            person={item}
            subtitle={describePlayer(item)}
            trailing={<Chevron />}
            onPress={() => navigation.navigate('PlayerProfile', { userId: item.id })}
          />
        )}
        ListHeaderComponent={filters}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title={t('messages.search.emptyTitle')}
            message={t('messages.search.emptyMessage')}
          >
            {hasFilters && (
              <Button
                variant="secondary"
                label={t('messages.search.clear')}
                onPress={clearFilters}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default PlayerSearchScreen;
