import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import FeedInstructions from '../components/FeedInstructions';
import { useCreateFeed, useFeed, useRevokeFeed } from '../queries';

const CalendarFeedScreen = () => {
  const { t } = useTranslation();
  const { confirmAction, showError } = useFeedback();
  const feedQuery = useFeed();
  const createFeed = useCreateFeed();
  const revokeFeed = useRevokeFeed();

  const runMutation = (mutation) => mutation.mutate(undefined, { onError: showError });

  const confirmRevocation = async (mutation, confirmLabel) => {
    const isConfirmed = await confirmAction({
      title: t('feed.revokeTitle'),
      message: t('feed.revokeMessage'),
      confirmLabel,
      destructive: true,
    });
    if (isConfirmed) runMutation(mutation);
  };

  const renderFeed = (url) => (
    <>
      <FeedInstructions url={url} />
      <Button
        variant="secondary"
        label={t('feed.renew')}
        busy={createFeed.isPending}
        onPress={() => confirmRevocation(createFeed, t('feed.renew'))}
      />
      <Button
        variant="dangerText"
        label={t('feed.revoke')}
        busy={revokeFeed.isPending}
        onPress={() => confirmRevocation(revokeFeed, t('feed.revoke'))}
      />
    </>
  );

  const renderNoFeed = () => (
    <EmptyState
      icon="calendar-sync"
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}
    >
      <Button
        label={t('feed.create')}
        busy={createFeed.isPending}
        onPress={() => runMutation(createFeed)}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <Header title={t('feed.title')} />
      <ScrollBody onRefresh={feedQuery.refetch}>
        <QueryState query={feedQuery}>
          {({ url }) => (url ? renderFeed(url) : renderNoFeed())}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default CalendarFeedScreen;
