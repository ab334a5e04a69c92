import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useIsInForeground } from '../../../utils/useIsInForeground';
import NoticeCard from '../components/NoticeCard';
import { useMarkNoticesRead, useNotices } from '../notices';

const NoticesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { query, unreadNotices } = useNotices();
  const markNoticesRead = useMarkNoticesRead();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  // A notice is marked read on sight, and stays highlighted until the screen closes.
  const [newKeys, setNewKeys] = useState([]);
  const addedKeys = unreadNotices.map(({ key }) => key).filter((key) => !newKeys.includes(key));
  if (addedKeys.length > 0) setNewKeys([...newKeys, ...addedKeys]);

  useEffect(() => {
    if (!isFocused || !isInForeground || unreadNotices.length === 0) return;
    markNoticesRead(unreadNotices.map(({ key }) => key));
  }, [isFocused, isInForeground, markNoticesRead, unreadNotices]);

  return (
    <Screen>
      <Header title={t('notifications.title')}>
        <IconButton
          icon="cog-outline"
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Header>
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ item }) => <NoticeCard notice={item} isNew={newKeys.includes(item.key)} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
};

export default NoticesScreen;
